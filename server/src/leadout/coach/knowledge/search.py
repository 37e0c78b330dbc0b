"""Ranks articles by TF-IDF similarity to a question."""

from dataclasses import dataclass
from functools import cache
from itertools import pairwise

import numpy as np

from leadout.coach.knowledge.articles import Article, load_articles
from leadout.coach.language.features import mask_text
from leadout.coach.language.lexicon import SEARCH_SYNONYMS, STOP_WORDS
from leadout.coach.language.normalization import normalize_text, stem_word

# A title and its questions say more about an article's subject than its text does.
HEADING_REPEAT_COUNT = 3
ARTICLE_WEIGHT = 0.6


@dataclass(frozen=True)
class SearchResult:
    """similarity is between 0 and 1."""

    article: Article
    similarity: float


def list_terms(text: str) -> list[str]:
    words = mask_text(normalize_text(text)).split()
    stems = [stem_word(SEARCH_SYNONYMS.get(word, word)) for word in words if word not in STOP_WORDS]
    return stems + [" ".join(pair) for pair in pairwise(stems)]


class ArticleIndex:
    """Blends a query's similarity to a whole article with that to its nearest question."""

    def __init__(self, articles: tuple[Article, ...]) -> None:
        # scikit-learn takes a second to import, which processes that never search are spared.
        from sklearn.feature_extraction.text import TfidfVectorizer

        self._articles = articles
        headings = [[list_terms(text) for text in (item.title, *item.questions)] for item in articles]
        self._vectorizer = TfidfVectorizer(analyzer=list, sublinear_tf=True)
        self._article_vectors = self._vectorizer.fit_transform(
            [term for terms in group for term in terms] * HEADING_REPEAT_COUNT
            + list_terms(article.text)
            for article, group in zip(articles, headings, strict=True)
        )
        self._heading_vectors = self._vectorizer.transform(
            terms for group in headings for terms in group
        )
        self._heading_offsets = np.cumsum([0, *map(len, headings[:-1])])

    def search_articles(self, query: str, limit: int) -> list[SearchResult]:
        vector = self._vectorizer.transform([list_terms(query)]).toarray()[0]
        by_heading = np.maximum.reduceat(self._heading_vectors @ vector, self._heading_offsets)
        by_article = self._article_vectors @ vector
        similarities = ARTICLE_WEIGHT * by_article + (1 - ARTICLE_WEIGHT) * by_heading
        return [
            SearchResult(self._articles[index], float(similarities[index]))
            for index in np.argsort(-similarities)[:limit]
        ]


@cache
def get_article_index() -> ArticleIndex:
    return ArticleIndex(load_articles())
