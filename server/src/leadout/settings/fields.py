from typing import Annotated

from pydantic import AfterValidator

# An address that paths are appended to.
BaseUrl = Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
