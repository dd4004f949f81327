//! The style sheet, script, icon and fonts, embedded in the executable.

use axum::extract::Path;
use axum::http::header::CONTENT_TYPE;
use axum::response::IntoResponse;

use crate::error::{AppError, AppResult};
use crate::routes::REVALIDATED;

macro_rules! embed {
    ($media_type:literal, $path:literal) => {
        (
            $media_type,
            include_bytes!(concat!(env!("CARGO_MANIFEST_DIR"), "/", $path)),
        )
    };
}

pub async fn get_asset(Path(name): Path<String>) -> AppResult<impl IntoResponse> {
    let (media_type, bytes): (&str, &'static [u8]) = match name.as_str() {
        "theme.css" => embed!("text/css", "assets/theme.css"),
        "controls.css" => embed!("text/css", "assets/controls.css"),
        "layout.css" => embed!("text/css", "assets/layout.css"),
        "forms.js" => embed!("text/javascript", "assets/forms.js"),
        "queue.js" => embed!("text/javascript", "assets/queue.js"),
        "icon.svg" => embed!("image/svg+xml", "../assets/icons/icon.svg"),
        "latin.ttf" => embed!(
            "font/ttf",
            "assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf"
        ),
        "latin-bold.ttf" => embed!("font/ttf", "assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf"),
        "hebrew.ttf" => embed!("font/ttf", "assets/fonts/NotoSansHebrew-Regular.ttf"),
        "hebrew-bold.ttf" => embed!("font/ttf", "assets/fonts/NotoSansHebrew-Bold.ttf"),
        "reading.ttf" => embed!("font/ttf", "../assets/fonts/SILEOT.ttf"),
        _ => {
            return Err(AppError::NotFound {
                resource: "asset",
                id: name,
            });
        }
    };
    Ok((REVALIDATED, [(CONTENT_TYPE, media_type)], bytes))
}
