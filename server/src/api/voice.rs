use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, Serialize, ToSchema)]
pub struct VoiceList {
    pub voices: Vec<Voice>,
}

/// The pack that `GET /voices/{accent}` serves.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Voice {
    pub accent: Accent,
    pub sha256: String,
    pub byte_count: u32,
    /// The copyright notice and the full licence text.
    pub license: &'static str,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, strum::EnumString)]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
pub enum Accent {
    Litvish,
    Chassidish,
}
