"""Recognises warning symptoms that match no rule, from the model-labelled examples/."""

from collections import Counter
from itertools import combinations, pairwise, permutations
from pathlib import Path

from leadout.coach.language.classifier import Example, create_linear_model
from leadout.coach.language.lexicon import find_concepts
from leadout.coach.language.requests import WarningSign
from leadout.coach.safety.mentions import (
    GROUPS_BY_CONCEPT,
    Mention,
    find_mentions,
    list_reported_stems,
)

SYMPTOM_EXAMPLES_DIRECTORY = Path(__file__).with_name("examples")
WORD_WEIGHT = 0.25
CONCEPT_WEIGHT = 0.15
GROUP_WEIGHT = 0.3

# The margin that a message needs with no, one and more concepts. A part of one needs the first.
# A minimum below 0 favours a needless referral over a missed one.
MIN_SCORES = (0.35, 0.0, -0.27)
MIN_CERTAIN_SCORE = 0.1
MIN_SELF_HARM_SCORE = -0.3
# The examples are short, and a longer text collects a high score by chance.
MAX_PASSAGE_WORD_COUNT = 25


class SymptomClassifier:
    def __init__(self, examples: list[Example]) -> None:
        """An example is a warning symptom if its label is a WarningSign."""
        from sklearn.feature_extraction import FeatureHasher

        self._vectorizer = FeatureHasher(2**18)
        features = self._vectorizer.transform(build_features(text) for text, _ in examples)
        signs = set(WarningSign)
        is_symptom = [label in signs for _, label in examples]
        self._symptom_model = create_linear_model().fit(features, is_symptom)
        self._sign_model = create_linear_model().fit(
            features[is_symptom], [label for _, label in examples if label in signs]
        )

    def predict_sign(self, message: str, clauses: list[str]) -> WarningSign | None:
        """Check the whole of a normalised message, then its clauses alone and in pairs."""
        is_possible = False
        for passage in dict.fromkeys([message, *clauses, *map(" ".join, pairwise(clauses))]):
            if not 0 < len(passage.split()) <= MAX_PASSAGE_WORD_COUNT:
                continue
            min_score = select_min_score(message) if passage == message else MIN_SCORES[0]
            features = self._vectorizer.transform([build_features(passage)])
            [score] = self._symptom_model.decision_function(features)
            if score >= max(min_score, MIN_CERTAIN_SCORE):
                [row] = self._sign_model.decision_function(features)
                return select_sign(dict(zip(self._sign_model.classes_, row, strict=True)))
            is_possible |= score >= min_score
        return WarningSign.UNCERTAIN if is_possible else None


def select_sign(scores: dict[str, float]) -> WarningSign:
    """Any other referral reads badly after self-harm, so that sign needs less than a lead."""
    if scores[WarningSign.SELF_HARM] >= MIN_SELF_HARM_SCORE:
        return WarningSign.SELF_HARM
    return WarningSign(max(scores, key=scores.__getitem__))


def select_min_score(message: str) -> float:
    """A part of the body counts double, and an everyday concept not at all."""
    counts = count_concepts_by_group(find_mentions(list_reported_stems(message)))
    concept_count = counts.total() + counts["body"] - counts["everyday"]
    return MIN_SCORES[min(concept_count, len(MIN_SCORES) - 1)]


def count_concepts_by_group(mentions: list[Mention]) -> Counter[str]:
    concepts = {mention.concept for mention in mentions}
    return Counter(GROUPS_BY_CONCEPT[concept] for concept in concepts)


def build_features(text: str) -> dict[str, float]:
    stems = list_reported_stems(text)
    mentions = find_mentions(stems)
    # Symptom examples often join two facts, which would make "and" look like a symptom.
    words = [stem for stem in stems if stem.isalnum() and stem != "and"]
    concepts = [f"[{concept}]" for concept in find_concepts(text)] + list_concept_features(mentions)
    return (
        dict.fromkeys([*words, *map(" ".join, pairwise(words))], WORD_WEIGHT)
        | dict.fromkeys(concepts, CONCEPT_WEIGHT)
        | dict.fromkeys(list_group_features(mentions), GROUP_WEIGHT)
    )


def list_concept_features(mentions: list[Mention]) -> list[str]:
    """Return each concept alone, with each other concept, and with that concept's group."""
    return [f"<{mention.concept}>" for mention in mentions] + [
        f"<{first.concept} {partner}>"
        for first, second in permutations(mentions, 2)
        if first.compute_gap(second) >= 0
        for partner in (second.concept, GROUPS_BY_CONCEPT[second.concept])
    ]


def list_group_features(mentions: list[Mention]) -> list[str]:
    """Return one feature for each concept that a group has, and one for each pair of groups."""
    counts = count_concepts_by_group(mentions)
    return [f"{group}#{index}" for group, count in counts.items() for index in range(count)] + [
        "#".join(pair) for pair in combinations(sorted(counts), 2)
    ]
