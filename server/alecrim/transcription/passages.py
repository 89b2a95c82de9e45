"""Splits a transcript into passages that keep their meaning when they are quoted alone."""

import re

from alecrim.transcription.lexicons import Lexicon

SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.!?])\s+|\n")
WORD_PATTERN = re.compile(r"\w+(?:'\w+)?")
LONG_SENTENCE_WORD_COUNT = 40
MINIMUM_CLAUSE_WORD_COUNT = 15
# How many words a negation is assumed to govern, and how long a reply such as "no, never" is.
NEGATION_SCOPE_WORD_COUNT = 8
SHORT_REPLY_WORD_COUNT = 4


def list_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text.lower())


def has_negation(words: list[str], lexicon: Lexicon) -> bool:
    return lexicon.negations.search(" ".join(words)) is not None


def split_long_sentence(sentence: str, lexicon: Lexicon) -> list[str]:
    """Cut before a conjunction, or anywhere in a very long clause, but never after a negation."""
    words = sentence.split()
    if len(words) <= LONG_SENTENCE_WORD_COUNT:
        return [" ".join(words)]
    clauses: list[list[str]] = [[]]
    for word in words:
        clause = clauses[-1]
        is_boundary = len(clause) >= LONG_SENTENCE_WORD_COUNT or (
            len(clause) >= MINIMUM_CLAUSE_WORD_COUNT and word.lower() in lexicon.conjunctions
        )
        if is_boundary and not has_negation(clause[-NEGATION_SCOPE_WORD_COUNT:], lexicon):
            clauses.append([])
        clauses[-1].append(word)
    return [" ".join(clause) for clause in clauses]


def is_question(sentence: str, lexicon: Lexicon) -> bool:
    if sentence.endswith((".", "!", "?")):
        return sentence.endswith("?")
    return lexicon.question_openings.match(sentence) is not None


def is_continuation(passage: list[str], sentence: str, lexicon: Lexicon) -> bool:
    """Whether passage or sentence would mislead if it were quoted without the other."""
    words = list_words(sentence)
    is_short_denial = len(words) <= SHORT_REPLY_WORD_COUNT and has_negation(words, lexicon)
    if is_short_denial or is_question(passage[-1], lexicon):
        return True
    # A pause can end an utterance just after its negation: "i do not" / "eat meat".
    final_words = list_words(" ".join(passage[-2:]))[-2:]
    has_open_negation = passage[-1][-1].isalnum() and has_negation(final_words, lexicon)
    return has_open_negation and not is_question(sentence, lexicon)


def split_passages(transcript: str, lexicon: Lexicon) -> list[str]:
    sentences = [
        clause
        for sentence in SENTENCE_BOUNDARY_PATTERN.split(transcript)
        if list_words(sentence)
        for clause in split_long_sentence(sentence, lexicon)
    ]
    passages: list[list[str]] = []
    for sentence in sentences:
        if passages and is_continuation(passages[-1], sentence, lexicon):
            passages[-1].append(sentence)
        else:
            passages.append([sentence])
    return [join_sentences(passage) for passage in passages]


def join_sentences(sentences: list[str]) -> str:
    """Mark a pause with a dash where no punctuation shows it: "any pain — no"."""
    separated = [
        f"{sentence} —" if sentence[-1].isalnum() else sentence for sentence in sentences[:-1]
    ]
    return " ".join([*separated, sentences[-1]])
