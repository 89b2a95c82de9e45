import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from alecrim.transcription.passages import list_words
from alecrim.transcription.summary import (
    BULLET,
    MAXIMUM_SUMMARY_WORD_COUNT,
    summarize_transcript,
)


def list_quotes(transcript, language="en"):
    lines = summarize_transcript(transcript, language).splitlines()
    return [line.removeprefix(BULLET) for line in lines if line.startswith(BULLET)]


@pytest.mark.parametrize(
    ("language", "sentence", "title"),
    [
        ("en", "my goal is to lose five kilos", "Goals"),
        ("en", "i skip breakfast on weekdays", "Eating habits"),
        ("en", "i get heartburn at night", "Symptoms and history"),
        ("en", "Your weight is 71.4 kg.", "Measurements"),
        ("en", "let's add fruit to breakfast", "Agreed next steps"),
        ("en", "i started working night shifts at the airport", "Other key points"),
        ("pt-BR", "meu objetivo é perder cinco quilos", "Objetivos"),
        ("pt-BR", "no almoço tem arroz e feijão", "Hábitos alimentares"),
        ("pt-BR", "sinto azia de noite", "Sintomas e histórico"),
        ("pt-BR", "A cintura mede 82,5 cm.", "Medidas"),
        ("pt-BR", "vamos incluir fruta no lanche", "Próximos passos combinados"),
        ("pt-BR", "comecei a trabalhar de madrugada no aeroporto", "Outros pontos importantes"),
    ],
)
def test_sentence_is_quoted_under_its_section_only(language, sentence, title):
    assert summarize_transcript(sentence, language) == f"{title}\n{BULLET}{sentence}"


def test_small_talk_gives_an_empty_summary():
    assert summarize_transcript("hello how are you\ngood thank you", "en") == ""


def test_isolated_keyword_is_not_quoted():
    assert list_quotes("fruit") == []


def test_repeated_sentence_is_quoted_once():
    assert list_quotes("I skip breakfast.\n" * 3) == ["I skip breakfast."]


@pytest.mark.parametrize(
    ("language", "transcript", "expected_quote"),
    [
        ("en", "Any heartburn or nausea? No.", "Any heartburn or nausea? No."),
        ("en", "do you drink alcohol\nonly at parties", "do you drink alcohol — only at parties"),
        ("en", "and heartburn or nausea\nno never", "and heartburn or nausea — no never"),
        ("en", "i do not\neat meat or fish", "i do not — eat meat or fish"),
        ("en", "i never\never\neat meat or fish", "i never — ever — eat meat or fish"),
        ("pt-BR", "você tem diabetes\nnão", "você tem diabetes — não"),
        ("pt-BR", "eu não\nbebo refrigerante", "eu não — bebo refrigerante"),
    ],
)
def test_answer_or_negation_stays_with_its_subject(language, transcript, expected_quote):
    assert list_quotes(transcript, language) == [expected_quote]


@pytest.mark.parametrize("filler_count", range(30, 45))
def test_unpunctuated_text_is_never_cut_after_a_negation(filler_count):
    transcript = "well " * filler_count + "i do not eat meat and fish " + "well " * 200
    [quote] = list_quotes(transcript)
    assert "not eat meat and fish" in quote


def test_long_transcript_keeps_to_the_word_budget():
    transcript = "\n".join(f"lunch a{index} b{index} c{index}" for index in range(2000))
    word_count = len(" ".join(list_quotes(transcript)).split())
    assert word_count == pytest.approx(MAXIMUM_SUMMARY_WORD_COUNT - 2, abs=2)


def test_short_measurement_is_not_displaced_by_longer_lines():
    lines = [" ".join(f"word{row}x{column}" for column in range(20)) for row in range(100)]
    assert "weight seventy" in list_quotes("\n".join([*lines, "weight seventy"]))


@settings(derandomize=True, deadline=None, database=None)
@given(st.lists(st.sampled_from(["i", "not", "any", "and", "eat", "goal", "pain", ".", "?", "\n"])))
def test_every_quote_is_a_contiguous_part_of_the_transcript(tokens):
    transcript = " ".join(tokens)
    for quote in list_quotes(transcript):
        assert " ".join(list_words(quote)) in " ".join(list_words(transcript))
