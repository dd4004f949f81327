//! The licences under which a version may be served.

use clap::ValueEnum;

/// Ordered from the least to the most restrictive.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, ValueEnum)]
pub enum License {
    PublicDomain,
    Cc0,
    CcBy,
    CcBySa,
    CcByNc,
}

impl License {
    /// Parses the provider's `license` field. Returns `None` for `Copyright:` and any unrecognised value.
    pub fn parse(value: &str) -> Option<Self> {
        let name = value.trim().to_ascii_uppercase();
        match name.trim_end_matches(" 4.0").trim_end_matches(" 3.0") {
            "PUBLIC DOMAIN" | "PD" => Some(Self::PublicDomain),
            "CC0" => Some(Self::Cc0),
            "CC-BY" => Some(Self::CcBy),
            "CC-BY-SA" => Some(Self::CcBySa),
            // The provider directs clients to treat a missing or unknown licence as CC-BY-NC.
            "CC-BY-NC" | "UNKNOWN" | "" => Some(Self::CcByNc),
            _ => None,
        }
    }

    pub fn as_str(self) -> &'static str {
        match self {
            Self::PublicDomain => "Public Domain",
            Self::Cc0 => "CC0",
            Self::CcBy => "CC-BY",
            Self::CcBySa => "CC-BY-SA",
            Self::CcByNc => "CC-BY-NC",
        }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    #[test]
    fn normalizes_license_names() {
        for (value, expected) in [
            ("PD", Some("Public Domain")),
            ("unknown", Some("CC-BY-NC")),
            ("", Some("CC-BY-NC")),
            ("CC-BY-SA 4.0", Some("CC-BY-SA")),
            ("Copyright: Schocken", None),
            ("CC-BY-ND", None),
        ] {
            assert_eq!(License::parse(value).map(License::as_str), expected);
        }
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn restrictive_license_is_never_accepted(value in r"(CC-BY|PD|) ?(Copyright|-ND)(\PC{0,20}| 4\.0| CC-BY)") {
            prop_assert_eq!(License::parse(&value), None);
        }
    }
}
