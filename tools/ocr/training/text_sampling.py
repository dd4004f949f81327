"""Random word sequences in the spelling and punctuation styles of printed books."""

import random
import re
from functools import cache

from alphabet import HEBREW_LETTERS, MARKS, remove_accents, remove_marks
from corpus import Genre, load_corpus, load_word_list

TEXT_STYLE_WEIGHTS = {
    "rabbinic": 30,
    "unpointed": 8,
    "modern": 9,
    "pointed": 14,
    "cantillated": 13,
    "yiddish": 21,
    "random": 3,
    "english": 3,
}
WORD_COUNT = 24
SUFFIXES = [*",,,,,,....::;;;!!?'*", "...", " —", " !", " ?", " :", " .", " ;", " ,", "*)", ")", "!!", '"', '",', '".']
ENCLOSURES = ("()", "()", "[]", '""', '„"', '„"', "''")
# Substitutions that turn the YIVO spelling into the spellings of older books.
OLD_YIDDISH_RULES = (
    ("\u05bf", "", 0.8),
    ("יי\u05b7", "יי", 0.7),
    ("יי\u05b7", "\u05b7יי", 0.3),
    ("[\u05b4]|(?<=ו)\u05bc", "", 0.7),
    (r"(?<=[בגדזטכלמנסקרשפצ])ן\b", "ען", 0.6),
    (r"(?<=[בגדזטכמנסקשפצ])ל\b", "על", 0.5),
    (r"יק(?=ע|\b)", "יג", 0.6),
    (r"(?<=[עיאו\u05b8])(?=[רלנמן])", "ה", 0.12),
    (r"(?<=[בגדזטלמנרפצ]י)(?=[בדלגז])", "ע", 0.25),
    (r"\bניט\b", "נישט", 0.5),
    (r"(?<=[טנרי])(?=[סןם]\b)", "'", 0.15),
    ("[\u05b7\u05b8\u05bc]", "", 0.17),
)


def sample_passage(genre: Genre) -> str:
    text = load_corpus()[genre]
    start = random.randrange(len(text) - 500)
    return " ".join(text[start : start + 500].split()[1:WORD_COUNT])


@cache
def list_pointed_yiddish_words() -> list[str]:
    return [word for word in load_word_list("yid") if re.search(f"[{MARKS}]", word)]


def sample_yiddish() -> str:
    if random.random() < 0.5:
        text = sample_passage("yiddish")
    else:
        words = load_word_list("yid") if random.random() < 0.75 else list_pointed_yiddish_words()
        running_words = sample_passage("yiddish").split()
        text = " ".join(random.choice(words) if random.random() < 0.65 else word for word in running_words)
        text = re.sub(f"א(?![{MARKS}וי])(?=\\w)", lambda _: "א" + random.choice("\u05b7\u05b8"), text)
    if random.random() < 0.6:
        for pattern, replacement, probability in OLD_YIDDISH_RULES:
            if random.random() < probability:
                text = re.sub(pattern, replacement, text)
    return text.replace("-", "־") if random.random() < 0.7 else text


def sample_number() -> str:
    number = str(random.randrange(10 ** random.randint(1, 4)))
    if random.random() < 0.15:
        return number + random.choice(".,:/-") + str(random.randrange(1000))
    return number


def sample_page_number() -> str:
    number = random.choice([str(random.randrange(1, 500)), "".join(random.choices("אבגדהוזחטיכלמנסעפצקר", k=2))])
    return random.choice(["{}", "{}", "— {} —", "- {} -", "[{}]", "({})"]).format(number)


def sample_random_word() -> str:
    letters = "".join(random.choices(HEBREW_LETTERS, k=random.randint(1, 5)))
    if random.random() < 0.3:
        return letters[:-1] + '"' + letters[-1]
    return letters if random.random() < 0.8 else sample_number()


def sample_latin_word() -> str:
    word = random.choice(re.findall("[A-Za-z]+", sample_passage("english")))
    roman_numeral = "".join(random.choices("IIVXL", k=random.randint(1, 3)))
    return random.choice([word, word.title(), word.title(), word.upper(), roman_numeral])


def add_punctuation(word: str, rate: float) -> str:
    """Returns `word` with its trailing separator; `rate` scales the frequency of every addition."""
    draw = random.random() / rate
    if not word[-1].isalpha() and word[-1] not in MARKS:
        return word + " "
    if draw < 0.1:
        return word + random.choice(SUFFIXES) + " "
    if draw < 0.13:
        opening, closing = random.choice(ENCLOSURES)
        return random.choice([opening, opening, ""]) + word + random.choice([closing, closing, ""]) + " "
    if draw < 0.155:
        return word + random.choice("־־־-—")
    if draw < 0.185:
        return f"{word} {sample_number()}{random.choice(['', '', '', ',', '.', ')'])} "
    if draw < 0.192:
        return f"{word} {sample_latin_word()} "
    if draw < 0.205:
        return f"{word} {random.choice(HEBREW_LETTERS)}{random.choice(['', ')', '.', chr(39)])} "
    return word + " "


def sample_text(style: str) -> str:
    """Returns about `WORD_COUNT` words in logical order; `style` is a key of `TEXT_STYLE_WEIGHTS`."""
    match style:
        case "yiddish":
            text = sample_yiddish()
        case "modern":
            text = " ".join(random.choices(load_word_list("heb"), k=WORD_COUNT))
        case "random":
            text = " ".join(sample_random_word() for _ in range(WORD_COUNT))
        case "unpointed":
            text = remove_marks(sample_passage(random.choice(["pointed", "cantillated"])))
            text = text.replace("׃", ":").replace("׀", "").replace("־", " ")
        case "pointed" if random.random() < 0.2:
            return remove_accents(sample_passage("cantillated")).replace("׀", "")
        case "cantillated":
            text = re.sub(" ?׀", random.choice(["׀", " ׀"]), sample_passage("cantillated"))
            return re.sub("׃", lambda _: f"׃ {sample_page_number()}" if random.random() < 0.3 else "׃", text)
        case "english":
            words = sample_passage("english").split()
            return " ".join(random.choice([word, word, word.title(), word.title(), word.upper()]) for word in words)
        case _:
            text = sample_passage(style)
    rate = random.choice([0.2, 0.6, 1.5])
    return "".join(add_punctuation(word, rate) for word in text.split())
