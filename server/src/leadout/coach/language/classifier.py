"""A linear intent classifier, trained on the model-labelled messages in examples/."""

from functools import partial
from pathlib import Path

from leadout.coach.language.features import list_concept_features, list_word_features, mask_text
from leadout.coach.language.normalization import normalize_text
from leadout.coach.language.requests import Intent

EXAMPLES_DIRECTORY = Path(__file__).with_name("examples")
# These share little wording with acute symptoms, and blur that class when trained as part of it.
# Each has a binary model, which can only raise the score of Intent.SAFETY.
SAFETY_TOPICS = ("safety_appointment", "safety_self_harm")

# A text and its label, which is an Intent or one of SAFETY_TOPICS.
Example = tuple[str, str]
# One-against-rest margins: about 1 for a clear match and -1 for a clear mismatch.
Scores = dict[Intent, float]


def load_examples() -> list[Example]:
    return [
        (normalize_text(line), path.stem)
        for path in sorted(EXAMPLES_DIRECTORY.glob("*.txt"))
        for line in path.read_text(encoding="utf-8").splitlines()
    ]


class IntentClassifier:
    def __init__(self, examples: list[Example]) -> None:
        # scikit-learn takes a second to import, which processes that never classify are spared.
        from sklearn.feature_extraction.text import TfidfVectorizer
        from sklearn.pipeline import make_union
        from sklearn.svm import LinearSVC

        self._vectorizer = make_union(
            TfidfVectorizer(analyzer=list_word_features, sublinear_tf=True),
            TfidfVectorizer(analyzer=list_concept_features, sublinear_tf=True, min_df=2),
            TfidfVectorizer(analyzer="char_wb", ngram_range=(3, 4), lowercase=False, min_df=2),
        )
        features = self._vectorizer.fit_transform([mask_text(text) for text, _ in examples])
        labels = [str(label) for _, label in examples]
        indexes = [index for index, label in enumerate(labels) if label not in SAFETY_TOPICS]
        create_model = partial(LinearSVC, dual=True, tol=0.01, random_state=0)
        self._intent_model = create_model().fit(
            features[indexes], [labels[index] for index in indexes]
        )
        self._topic_models = [
            create_model().fit(features, [label == topic for label in labels])
            for topic in SAFETY_TOPICS
        ]
        self._intents = [Intent(label) for label in self._intent_model.classes_]

    def compute_scores(self, texts: list[str]) -> list[Scores]:
        features = self._vectorizer.transform([mask_text(text) for text in texts])
        rows = self._intent_model.decision_function(features).tolist()
        results = [dict(zip(self._intents, row, strict=True)) for row in rows]
        for model in self._topic_models:
            topic_scores = model.decision_function(features).tolist()
            for scores, topic_score in zip(results, topic_scores, strict=True):
                scores[Intent.SAFETY] = max(scores[Intent.SAFETY], topic_score)
        return results
