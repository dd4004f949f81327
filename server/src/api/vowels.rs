use serde::Deserialize;
use utoipa::ToSchema;

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VowelizeRequest {
    /// The id of a book or of an approved scan.
    #[schema(example = "berakhot")]
    pub book_id: String,
    #[schema(example = "berakhot.2a")]
    pub section_id: String,
    /// Up to 270 ids. Those that do not apply to the book are ignored.
    #[serde(default)]
    pub commentator_ids: Vec<String>,
}
