"""Ranks articles by their keywords and their TF-IDF similarity to a question."""

import re
from dataclasses import dataclass
from functools import cache, lru_cache
from itertools import pairwise

import numpy as np

from leadout.coach.knowledge.articles import Article, load_articles
from leadout.coach.language.features import mask_text
from leadout.coach.language.lexicon import SEARCH_SYNONYMS, STOP_WORDS
from leadout.coach.language.normalization import normalize_text, stem_word

# A title and its questions say more about an article's subject than its text does.
HEADING_REPEAT_COUNT = 3
ARTICLE_WEIGHT = 0.6
# A keyword counts for more the rarer its words are, by their inverse document frequency (IDF).
KEYWORD_SCORE = 0.2
KEYWORD_SCORE_PER_IDF = 0.02
# "Newbie question" does not ask about starting out.
PREAMBLE = re.compile(
    r"\b(?:total |complete )?(?:newbie|noob|beginner|basic|silly|stupid|dumb|daft|quick) question\b"
    r"|\bsorry\b"
)


@dataclass(frozen=True)
class SearchResult:
    article: Article
    score: float


def list_stems(text: str) -> list[str]:
    words = mask_text(PREAMBLE.sub("", normalize_text(text))).split()
    return [
        stem_word(synonym)
        for word in words
        if word not in STOP_WORDS
        for synonym in SEARCH_SYNONYMS.get(word, word).split()
    ]


def list_terms(text: str) -> list[str]:
    return add_bigrams(list_stems(text))


def add_bigrams(stems: list[str]) -> list[str]:
    return stems + [" ".join(pair) for pair in pairwise(stems)]


class ArticleIndex:
    def __init__(self, articles: tuple[Article, ...]) -> None:
        from sklearn.feature_extraction.text import TfidfVectorizer

        self._articles = articles
        self._keywords = [[set(list_stems(text)) for text in item.keywords] for item in articles]
        headings = [
            [list_terms(text) for text in (item.title, *item.questions)] for item in articles
        ]
        self._vectorizer = TfidfVectorizer(analyzer=list, sublinear_tf=True)
        self._article_vectors = self._vectorizer.fit_transform(
            [term for terms in group for term in terms] * HEADING_REPEAT_COUNT
            + [stem for stems in keywords for stem in stems]
            + list_terms(article.text)
            for article, group, keywords in zip(articles, headings, self._keywords, strict=True)
        )
        self._heading_vectors = self._vectorizer.transform(
            terms for group in headings for terms in group
        )
        self._heading_offsets = np.cumsum([0, *map(len, headings[:-1])])
        terms, idfs = self._vectorizer.get_feature_names_out(), self._vectorizer.idf_
        self._idfs_by_term: dict[str, float] = dict(zip(terms, idfs, strict=True))

    def rank_articles(self, query: str) -> list[SearchResult]:
        """Return every article, best first."""
        stems = list_stems(query)
        scores = self._compute_similarities(stems) + self._compute_keyword_scores(set(stems))
        return [SearchResult(self._articles[index], scores[index]) for index in np.argsort(-scores)]

    def _compute_similarities(self, stems: list[str]) -> np.ndarray:
        """Blend the similarity to each whole article with that to its nearest question."""
        vector = self._vectorizer.transform([add_bigrams(stems)]).toarray()[0]
        by_heading = np.maximum.reduceat(self._heading_vectors @ vector, self._heading_offsets)
        by_article = self._article_vectors @ vector
        # TF-IDF ignores unknown words, which are the best sign that a query is off topic.
        coverage = sum(stem in self._idfs_by_term for stem in stems) / max(len(stems), 1)
        similarities = ARTICLE_WEIGHT * by_article + (1 - ARTICLE_WEIGHT) * by_heading
        return np.asarray(similarities * coverage**2)

    def _compute_keyword_scores(self, query_stems: set[str]) -> np.ndarray:
        """A keyword such as "sweet spot" gives way to a longer one, "sweet spot threshold"."""
        matches = [
            (index, stems)
            for index, keywords in enumerate(self._keywords)
            for stems in keywords
            if stems <= query_stems
        ]
        scores = np.zeros(len(self._articles))
        for index, stems in matches:
            if not any(stems < other for _, other in matches):
                scores[index] = max(scores[index], self._score_keyword(stems))
        return scores

    def _score_keyword(self, stems: set[str]) -> float:
        return KEYWORD_SCORE + KEYWORD_SCORE_PER_IDF * sum(
            map(self._idfs_by_term.__getitem__, stems)
        )


@cache
def get_article_index() -> ArticleIndex:
    return ArticleIndex(load_articles())


@lru_cache(maxsize=16)
def search_articles(query: str) -> list[SearchResult]:
    return get_article_index().rank_articles(query)
