//! Parsing and formatting of the provider's references, such as `Berakhot 2a:1-5`.

use super::hebrew::{format_numeral, format_punctuated_numeral};

/// 1-based numbers, outermost first. Talmud side 2a is 3 and 2b is 4.
pub type Address = Vec<u32>;

/// An inclusive range. `start` and `end` have the same length.
#[derive(Clone, Debug, PartialEq)]
pub struct AddressRange {
    pub start: Address,
    pub end: Address,
}

impl AddressRange {
    /// Whether `address` and the range share a segment. Either can be the more specific one.
    pub fn overlaps(&self, address: &[u32]) -> bool {
        let depth = self.start.len().min(address.len());
        self.start[..depth] <= address[..depth] && address[..depth] <= self.end[..depth]
    }
}

/// Splits `reference` into its title and range. Returns `None` if it has no address.
pub fn parse_reference(reference: &str) -> Option<(&str, AddressRange)> {
    let (title, range) = reference.trim_end().rsplit_once(' ')?;
    let (start, end_suffix) = range.split_once(['-', '–']).unwrap_or((range, range));
    let start = parse_address(start)?;
    let end_suffix = parse_address(end_suffix)?;
    // The end of a range omits the numbers that it shares with the start.
    let shared_length = start.len().checked_sub(end_suffix.len())?;
    let end = [&start[..shared_length], &end_suffix].concat();
    Some((title, AddressRange { start, end }))
}

fn parse_address(address: &str) -> Option<Address> {
    address.split(':').map(parse_number).collect()
}

fn parse_number(number: &str) -> Option<u32> {
    if let Some(daf) = number.strip_suffix('a') {
        return daf.parse::<u32>().ok()?.checked_mul(2)?.checked_sub(1);
    }
    if let Some(daf) = number.strip_suffix('b') {
        return daf.parse::<u32>().ok()?.checked_mul(2);
    }
    number.parse().ok()
}

/// How the numbers of one address level are written.
#[derive(Clone, Copy, Debug, PartialEq, serde::Serialize, serde::Deserialize)]
pub enum Numbering {
    Integer,
    TalmudSide,
}

impl Numbering {
    /// The number that a reader would type: the daf for either of its sides.
    pub fn get_display_number(self, number: u32) -> u32 {
        match self {
            Self::Integer => number,
            Self::TalmudSide => number.div_ceil(2),
        }
    }

    pub fn format_english(self, number: u32) -> String {
        let suffix = self.select_side_suffix(number, "a", "b");
        format!("{}{suffix}", self.get_display_number(number))
    }

    pub fn format_hebrew_label(self, number: u32) -> String {
        let suffix = self.select_side_suffix(number, " ע״א", " ע״ב");
        format!(
            "{}{suffix}",
            format_numeral(self.get_display_number(number))
        )
    }

    pub fn format_hebrew_reference(self, number: u32) -> String {
        match self {
            Self::Integer => format_punctuated_numeral(number),
            Self::TalmudSide => self.format_hebrew_label(number),
        }
    }

    fn select_side_suffix<'a>(self, number: u32, front: &'a str, back: &'a str) -> &'a str {
        match self {
            Self::Integer => "",
            Self::TalmudSide if number % 2 == 1 => front,
            Self::TalmudSide => back,
        }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    #[test]
    fn parses_ranges_that_omit_the_shared_prefix() {
        for (reference, title, start, end) in [
            ("I Kings 8:54", "I Kings", vec![8, 54], vec![8, 54]),
            ("Genesis 1:1-3", "Genesis", vec![1, 1], vec![1, 3]),
            ("Genesis 1:31-2:2", "Genesis", vec![1, 31], vec![2, 2]),
            ("Arakhin 29b:11-30a:3", "Arakhin", vec![58, 11], vec![59, 3]),
            ("Psalms 1-41", "Psalms", vec![1], vec![41]),
        ] {
            assert_eq!(
                parse_reference(reference),
                Some((title, AddressRange { start, end }))
            );
        }
    }

    #[test]
    fn rejects_references_without_a_valid_address() {
        for reference in ["Genesis", "Song of Songs", "Berakhot 0a", "Genesis 1-2:3"] {
            assert_eq!(parse_reference(reference), None);
        }
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn formatted_address_parses_back(title in "[A-Z][a-z, ]{0,20}", side in 1..u32::MAX, line: u32) {
            let reference = format!("{title} {}:{line}", Numbering::TalmudSide.format_english(side));

            let expected = AddressRange { start: vec![side, line], end: vec![side, line] };
            prop_assert_eq!(parse_reference(&reference), Some((title.as_str(), expected)));
        }

        #[test]
        fn both_ends_of_any_range_have_one_depth(reference in r"\PC{0,5} ([0-9]{1,11}[ab]?[-–:]?){0,5}") {
            let range = parse_reference(&reference).map(|(_, range)| range);

            prop_assert!(range.is_none_or(|range| range.start.len() == range.end.len()));
        }
    }
}
