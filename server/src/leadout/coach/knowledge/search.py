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
        headings = [
            [list_terms(text) for text in (item.title, *item.questions)] for item in articles
        ]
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

    def find_best_article(self, query: str) -> SearchResult:
        terms = list_terms(query)
        vector = self._vectorizer.transform([terms]).toarray()[0]
        by_heading = np.maximum.reduceat(self._heading_vectors @ vector, self._heading_offsets)
        by_article = self._article_vectors @ vector
        similarities = ARTICLE_WEIGHT * by_article + (1 - ARTICLE_WEIGHT) * by_heading
        index = int(similarities.argmax())
        return SearchResult(
            self._articles[index], similarities[index] * self._compute_coverage(terms)
        )

    def _compute_coverage(self, terms: list[str]) -> float:
        """TF-IDF ignores unknown words, which are the best sign that a query is off topic."""
        words = [term for term in terms if " " not in term]
        return sum(word in self._vectorizer.vocabulary_ for word in words) / max(len(words), 1)


@cache
def get_article_index() -> ArticleIndex:
    return ArticleIndex(load_articles())
