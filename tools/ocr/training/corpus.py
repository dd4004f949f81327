"""Training text by genre, without the passages that the evaluation pages show."""

import html
import json
import re
from collections.abc import Iterator
from functools import cache
from typing import Literal

from alphabet import normalize_text, remove_accents, remove_marks
from paths import DATA_DIRECTORY, WORK_DIRECTORY

Genre = Literal["cantillated", "pointed", "rabbinic", "yiddish", "english"]

HELD_OUT_CHAPTERS = {"Genesis": (1, 2), "Psalms": (37, 38), "Mishnah Ta'anit": (4,)}
# A paragraph that shares this many consecutive words with a held-out chapter is a quotation.
QUOTATION_WORD_COUNT = 4
MARKUP_PATTERN = re.compile(r"<sup.*?</i>|<[^>]*>|\{.\}")


def flatten_text(node: object) -> Iterator[str]:
    if isinstance(node, str):
        yield normalize_text(html.unescape(MARKUP_PATTERN.sub("", node.replace("<br", " <br"))))
    elif isinstance(node, list | dict):
        for child in node.values() if isinstance(node, dict) else node:
            yield from flatten_text(child)


def list_word_sequences(paragraph: str) -> set[tuple[str, ...]]:
    words = re.findall("[א-ת]+", remove_marks(paragraph))
    return set(zip(*(words[offset:] for offset in range(QUOTATION_WORD_COUNT)), strict=False))


def classify_paragraph(paragraph: str, language: str) -> Genre:
    if language != "he":
        return "yiddish" if language == "yi" else "english"
    if len(remove_accents(paragraph)) < 0.96 * len(paragraph):
        return "cantillated"
    return "pointed" if len(remove_marks(paragraph)) < 0.75 * len(paragraph) else "rabbinic"


def is_usable_version(entry: dict[str, str]) -> bool:
    """Excludes non-commercial texts, and all English but the public-domain JPS translation of 1917."""
    if entry["kind"] != "text":
        return False
    if entry["actual_language"] not in ("he", "yi"):
        return "1917" in entry["version_title"]
    return "NC" not in str(entry.get("license")) and "Davidson" not in json.dumps(entry)


def build_corpus() -> dict[Genre, list[str]]:
    directory = DATA_DIRECTORY / "corpus"
    paragraphs: list[tuple[str, str]] = []
    held_out_sequences: set[tuple[str, ...]] = set()
    for entry in filter(is_usable_version, json.loads((directory / "manifest.json").read_text())):
        text = json.loads((directory / entry["path"]).read_text())["text"]
        for chapter in HELD_OUT_CHAPTERS.get(entry["title"], ()):
            held_out_sequences |= list_word_sequences(" ".join(flatten_text(text[chapter - 1])))
            text[chapter - 1] = []
        paragraphs += [(paragraph, entry["actual_language"]) for paragraph in flatten_text(text) if paragraph]
    corpus: dict[Genre, list[str]] = {}
    for paragraph, language in paragraphs:
        if held_out_sequences.isdisjoint(list_word_sequences(paragraph)):
            corpus.setdefault(classify_paragraph(paragraph, language), []).append(paragraph)
    return corpus


@cache
def load_corpus() -> dict[Genre, str]:
    """Returns the text of each genre, with one paragraph on each line."""
    cache_path = WORK_DIRECTORY / "corpus.json"
    if not cache_path.exists():
        corpus = {genre: "\n".join(paragraphs) for genre, paragraphs in build_corpus().items()}
        cache_path.write_text(json.dumps(corpus, ensure_ascii=False))
    return json.loads(cache_path.read_text())


@cache
def load_word_list(language: Literal["heb", "yid"]) -> list[str]:
    words = map(normalize_text, (WORK_DIRECTORY / f"{language}.words").read_text().split())
    return [word for word in words if re.match("[א-ת]", word)]
