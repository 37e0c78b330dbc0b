"""Bounded field types for the values of a platform's payloads that Leadout stores."""

from typing import Annotated

from pydantic import Field

# An ID becomes part of a request path, so it holds no path or query characters.
PlatformId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,100}$", coerce_numbers_to_str=True)]
# PostgreSQL cannot store U+0000.
PlatformText = Annotated[str, Field(max_length=2000, pattern=r"^[^\x00]*$")]
