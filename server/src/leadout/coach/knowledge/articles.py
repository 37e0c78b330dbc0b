"""Reads the articles and their sources."""

import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

DIRECTORY = Path(__file__).parent


@dataclass(frozen=True)
class Source:
    title: str
    url: str | None = None


COACHING_CONVENTION = Source("Coaching convention")


@dataclass(frozen=True)
class Article:
    """A query is about the article's subject if it has every word of one of keywords.

    rider_fact names the sentence of the rider's own numbers that follows text.
    """

    title: str
    text: str
    keywords: tuple[str, ...]
    questions: tuple[str, ...]
    sources: tuple[Source, ...]
    rider_fact: str | None


def read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


@cache
def load_articles() -> tuple[Article, ...]:
    sources = {key: Source(**value) for key, value in read_toml(DIRECTORY / "sources.toml").items()}
    return tuple(
        Article(
            title=entry["title"],
            text=entry["text"],
            keywords=tuple(map(str.strip, entry["keywords"].split(","))),
            questions=tuple(entry["questions"]),
            sources=tuple(sources[key] for key in entry.get("sources", []))
            or (COACHING_CONVENTION,),
            rider_fact=entry.get("rider_fact"),
        )
        for path in sorted(DIRECTORY.glob("articles/*.toml"))
        for entry in read_toml(path)["articles"]
    )
