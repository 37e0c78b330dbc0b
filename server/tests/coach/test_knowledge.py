from collections import Counter

from leadout.coach.knowledge.articles import load_articles
from leadout.coach.knowledge.search import list_stems
from leadout.coach.tools.rider_facts import RIDER_FACTS, ZONE_INDEXES
from tests.support.coach import ask_coach

VAGUE_QUESTION = "How do I look after my legs?"


def test_article_is_tied_to_the_riders_ftp(create_rider):
    reply = ask_coach(create_rider(ftpW=300), "Why is there so much sweet spot?")

    assert "264–282 W" in reply["text"]


def test_article_names_its_source(rider):
    reply = ask_coach(rider, "What should I eat on a 4 hour ride?")

    assert [source["title"] for source in reply["sources"]] == ["Jeukendrup 2014"]


def test_preamble_does_not_choose_the_article(rider):
    reply = ask_coach(rider, "Total newbie question, sorry. What does FTP stand for?")

    assert "functional threshold power" in reply["text"]


def test_weak_match_gets_topics_instead_of_an_answer(rider):
    reply = ask_coach(rider, VAGUE_QUESTION)

    assert reply["kind"] == "question"
    assert "Sore legs" in reply["options"]


def test_chosen_topic_gets_its_article(rider):
    reply = ask_coach(rider, VAGUE_QUESTION, "Sore legs")

    assert reply["text"].startswith("Dull soreness in both legs")


def test_general_why_question_is_not_about_the_previous_workout(rider):
    reply = ask_coach(rider, "What's on Thursday?", "My calves cramp at the end of races, why?")

    assert "Cramp mostly strikes" in reply["text"]


def test_comparison_includes_the_previous_subject(rider):
    reply = ask_coach(rider, "What is sweet spot?", "How is that different from threshold?")

    assert "Sweet Spot 88 to 94% and threshold 91 to 105%" in reply["text"]


def test_request_for_more_gets_related_topics(rider):
    reply = ask_coach(rider, "What is sweet spot?", "Tell me more")

    assert "Sweet Spot or threshold" in reply["options"]


def test_every_rider_fact_of_an_article_is_defined():
    names = {article.rider_fact for article in load_articles()}

    assert names == {*RIDER_FACTS, *ZONE_INDEXES, "fuel", None}


def test_no_two_keywords_have_the_same_stems():
    keywords = [keyword for article in load_articles() for keyword in article.keywords]
    counts = Counter(frozenset(list_stems(keyword)) for keyword in keywords)

    assert [stems for stems, count in counts.items() if count > 1] == []


def test_no_keyword_has_only_stop_words():
    assert all(list_stems(keyword) for article in load_articles() for keyword in article.keywords)
