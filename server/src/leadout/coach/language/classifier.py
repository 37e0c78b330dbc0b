"""A linear intent classifier, trained on the model-labelled messages in examples/.

The Coach imports scikit-learn where it trains, which spares other processes a second at startup.
"""

from pathlib import Path
from typing import TYPE_CHECKING

from leadout.coach.language.features import list_concept_features, list_word_features, mask_text
from leadout.coach.language.normalization import normalize_text
from leadout.coach.language.requests import Intent

if TYPE_CHECKING:
    from sklearn.svm import LinearSVC

INTENT_EXAMPLES_DIRECTORY = Path(__file__).with_name("examples")

# A normalised text and its label.
Example = tuple[str, str]
# One-against-rest margins: about 1 for a clear match and -1 for a clear mismatch.
Scores = dict[Intent, float]


def load_examples(directory: Path) -> list[Example]:
    """Each file holds one message a line, and is named after their label."""
    return [
        (normalize_text(line), path.stem)
        for path in sorted(directory.glob("*.txt"))
        for line in path.read_text(encoding="utf-8").splitlines()
    ]


def create_linear_model() -> "LinearSVC":
    from sklearn.svm import LinearSVC

    return LinearSVC(dual=True, tol=0.1, random_state=0)


class IntentClassifier:
    def __init__(self, examples: list[Example]) -> None:
        from sklearn.feature_extraction.text import TfidfVectorizer
        from sklearn.pipeline import make_union

        self._vectorizer = make_union(
            TfidfVectorizer(analyzer=list_word_features, sublinear_tf=True),
            TfidfVectorizer(analyzer=list_concept_features, sublinear_tf=True, min_df=2),
            TfidfVectorizer(analyzer="char_wb", ngram_range=(4, 4), lowercase=False, min_df=2),
        )
        features = self._vectorizer.fit_transform([mask_text(text) for text, _ in examples])
        self._model = create_linear_model().fit(features, [str(label) for _, label in examples])
        self._intents = [Intent(label) for label in self._model.classes_]

    def compute_scores(self, texts: list[str]) -> list[Scores]:
        features = self._vectorizer.transform([mask_text(text) for text in texts])
        rows = self._model.decision_function(features).tolist()
        return [dict(zip(self._intents, row, strict=True)) for row in rows]
