"""An extractive summary: passages of the transcript, quoted unchanged under section titles."""

from dataclasses import dataclass

from alecrim.auth.schemas import Language
from alecrim.transcription.lexicons import LEXICONS, Lexicon
from alecrim.transcription.passages import list_words, split_passages

BULLET = "• "
SUMMARY_SHARE = 0.3
MINIMUM_SUMMARY_WORD_COUNT = 120
MAXIMUM_SUMMARY_WORD_COUNT = 450
MAXIMUM_SUMMARY_LENGTH = 10_000
MINIMUM_QUOTE_WORD_COUNT = 2
KEYWORD_WEIGHT = 2
# A passage without a keyword needs this many content words to be a key point.
MINIMUM_SCORE = 3


@dataclass(frozen=True)
class Passage:
    index: int
    text: str
    word_count: int
    content_words: frozenset[str]
    keywords: frozenset[str]
    section_title: str


def analyze_passage(index: int, text: str, lexicon: Lexicon) -> Passage:
    words = list_words(text)
    matches = {
        section.title: section.keywords.findall(text.lower()) for section in lexicon.sections
    }
    # A goal or a next step usually names a food or a measurement too, so an intent has priority.
    best_section = max(
        (section for section in lexicon.sections if matches[section.title]),
        key=lambda section: (section.is_intent, len(matches[section.title])),
        default=None,
    )
    return Passage(
        index=index,
        text=text,
        word_count=len(words),
        content_words=frozenset(words) - lexicon.stop_words,
        keywords=frozenset(keyword for keywords in matches.values() for keyword in keywords),
        section_title=best_section.title if best_section else lexicon.other_section_title,
    )


def score_passage(passage: Passage, quoted_words: set[str]) -> int:
    """Count the content words and the keywords that the summary does not contain yet."""
    new_word_count = len(passage.content_words - quoted_words)
    if new_word_count == 0:
        return 0
    return new_word_count + KEYWORD_WEIGHT * len(passage.keywords - quoted_words)


def select_passages(passages: list[Passage]) -> list[Passage]:
    """Take the best passage of each section, then the best of the rest, up to the word budget."""
    word_budget = round(SUMMARY_SHARE * sum(passage.word_count for passage in passages))
    word_budget = min(max(word_budget, MINIMUM_SUMMARY_WORD_COUNT), MAXIMUM_SUMMARY_WORD_COUNT)
    length_budget = MAXIMUM_SUMMARY_LENGTH
    selected: list[Passage] = []
    quoted_words: set[str] = set()
    while candidates := [
        passage
        for passage in passages
        if MINIMUM_QUOTE_WORD_COUNT <= passage.word_count <= word_budget
        and len(passage.text) <= length_budget
        and score_passage(passage, quoted_words) >= MINIMUM_SCORE
    ]:
        filled_titles = {passage.section_title for passage in selected}
        best = max(
            candidates,
            key=lambda passage: (
                bool(passage.keywords) and passage.section_title not in filled_titles,
                score_passage(passage, quoted_words),
            ),
        )
        selected.append(best)
        quoted_words |= best.content_words | best.keywords
        word_budget -= best.word_count
        length_budget -= len(best.text)
    return sorted(selected, key=lambda passage: passage.index)


def summarize_transcript(transcript: str, language: Language) -> str:
    lexicon = LEXICONS[language]
    texts = split_passages(transcript, lexicon)
    selected = select_passages(
        [analyze_passage(index, text, lexicon) for index, text in enumerate(texts)]
    )
    blocks = []
    for title in [*(section.title for section in lexicon.sections), lexicon.other_section_title]:
        quotes = [BULLET + passage.text for passage in selected if passage.section_title == title]
        if quotes:
            blocks.append("\n".join([title, *quotes]))
    return "\n\n".join(blocks)
