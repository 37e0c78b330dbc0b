from importlib import import_module
from pathlib import Path
from types import ModuleType

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def import_modules(pattern: str) -> list[ModuleType]:
    """Import the modules that match pattern, a glob relative to the leadout package."""
    paths = (path.relative_to(PACKAGE_DIRECTORY) for path in PACKAGE_DIRECTORY.glob(pattern))
    return [
        import_module(".".join(("leadout", *path.with_suffix("").parts)))
        for path in sorted(paths)
        if path.stem != "__init__"
    ]
