"""Operations that span features. Each reads as the list of its steps."""
