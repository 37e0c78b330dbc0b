"""A linear intent classifier, trained on the model-labelled messages in examples/."""

from pathlib import Path

from leadout.coach.language.features import list_concept_features, list_word_features, mask_text
from leadout.coach.language.normalization import normalize_text
from leadout.coach.language.requests import Intent

EXAMPLES_DIRECTORY = Path(__file__).with_name("examples")

Example = tuple[str, Intent]
# One-against-rest margins: about 1 for a clear match and -1 for a clear mismatch.
Scores = dict[Intent, float]


def load_examples() -> list[Example]:
    return [
        (normalize_text(line), Intent(path.stem))
        for path in sorted(EXAMPLES_DIRECTORY.glob("*.txt"))
        for line in path.read_text(encoding="utf-8").splitlines()
    ]


class IntentClassifier:
    def __init__(self, examples: list[Example]) -> None:
        # scikit-learn takes a second to import, which processes that never classify are spared.
        from sklearn.feature_extraction.text import TfidfVectorizer
        from sklearn.pipeline import make_pipeline, make_union
        from sklearn.svm import LinearSVC

        self._pipeline = make_pipeline(
            make_union(
                TfidfVectorizer(analyzer=list_word_features, sublinear_tf=True),
                TfidfVectorizer(analyzer=list_concept_features, sublinear_tf=True, min_df=2),
                TfidfVectorizer(analyzer="char_wb", ngram_range=(3, 4), lowercase=False, min_df=2),
            ),
            LinearSVC(dual=True, tol=0.01, random_state=0),
        )
        self._pipeline.fit(
            [mask_text(text) for text, _ in examples], [intent.value for _, intent in examples]
        )
        self._intents = [Intent(label) for label in self._pipeline.classes_]

    def compute_scores(self, texts: list[str]) -> list[Scores]:
        rows = self._pipeline.decision_function([mask_text(text) for text in texts])
        return [dict(zip(self._intents, row.tolist(), strict=True)) for row in rows]
