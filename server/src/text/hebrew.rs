//! Hebrew numerals and measurements of Hebrew text.

const GERESH: char = '׳';
const GERSHAYIM: char = '״';
const MAQAF: char = '־';

const HUNDREDS: [&str; 10] = ["", "ק", "ר", "ש", "ת", "תק", "תר", "תש", "תת", "תתק"];
const TENS: [&str; 10] = ["", "י", "כ", "ל", "מ", "נ", "ס", "ע", "פ", "צ"];
const UNITS: [&str; 10] = ["", "א", "ב", "ג", "ד", "ה", "ו", "ז", "ח", "ט"];

/// Vowelled text has about 0.7 vowels a letter. Unvowelled commentaries that quote vowelled verses stay below this.
const MIN_VOWELS_PER_LETTER: f64 = 0.25;

/// Formats `number` in letters with no punctuation: 23 is `כג`.
pub fn format_numeral(number: u32) -> String {
    let thousands = match number / 1000 {
        0 => String::new(),
        count => format!("{}{GERESH}", format_numeral(count)),
    };
    let remainder = (number % 1000) as usize;
    // 15 and 16 avoid the letters of the divine name.
    let (tens, units) = match remainder % 100 {
        15 => ("ט", "ו"),
        16 => ("ט", "ז"),
        other => (TENS[other / 10], UNITS[other % 10]),
    };
    format!("{thousands}{}{tens}{units}", HUNDREDS[remainder / 100])
}

/// Formats `number` in letters with geresh or gershayim: 1 is `א׳`, 23 is `כ״ג`.
pub fn format_punctuated_numeral(number: u32) -> String {
    let mut letters: Vec<char> = format_numeral(number).chars().collect();
    match letters.len() {
        _ if letters.contains(&GERESH) => {}
        0 | 1 => letters.push(GERESH),
        length => letters.insert(length - 1, GERSHAYIM),
    }
    letters.into_iter().collect()
}

pub fn is_vowelled<'a>(texts: impl IntoIterator<Item = &'a str>) -> bool {
    let mut letter_count = 0_u32;
    let mut vowel_count = 0_u32;
    for character in texts.into_iter().flat_map(str::chars) {
        letter_count += u32::from(is_letter(character));
        vowel_count += u32::from(('\u{05B0}'..='\u{05BB}').contains(&character));
    }
    letter_count > 0 && f64::from(vowel_count) / f64::from(letter_count) >= MIN_VOWELS_PER_LETTER
}

/// Splits `text` into words of consonants. Vav and yod are dropped, so plene and defective spellings are equal.
pub fn list_consonantal_words(text: &str) -> Vec<String> {
    text.split(|character: char| character.is_whitespace() || character == MAQAF)
        .map(|word| {
            word.chars()
                .filter(|&character| is_letter(character) && !matches!(character, 'ו' | 'י'))
                .collect::<String>()
        })
        .filter(|word| !word.is_empty())
        .collect()
}

fn is_letter(character: char) -> bool {
    ('א'..='ת').contains(&character)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn formats_numerals() {
        for (number, expected) in [
            (1, "א"),
            (15, "טו"),
            (116, "קטז"),
            (697, "תרצז"),
            (1002, "א׳ב"),
        ] {
            assert_eq!(format_numeral(number), expected);
        }
    }

    #[test]
    fn punctuates_numerals() {
        for (number, expected) in [(1, "א׳"), (20, "כ׳"), (23, "כ״ג"), (119, "קי״ט")] {
            assert_eq!(format_punctuated_numeral(number), expected);
        }
    }

    #[test]
    fn one_quoted_word_does_not_make_a_text_vowelled() {
        assert!(!is_vowelled(["בָּרָא אין המקרא הזה אומר אלא דרשני"]));
    }
}
