"""The optional self-hosted language model, which drives the same tools."""
