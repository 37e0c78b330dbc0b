"""The Coach: chat, memory, ride reviews and voice calls."""
