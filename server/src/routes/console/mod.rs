//! The publisher's console: server-rendered pages under `/publisher`. Its text is in the publisher's words.

mod assets;
mod book_forms;
mod book_upload;
mod books;
mod categories;
mod forms;
mod live;
mod page;
mod queue;
mod scan_forms;
mod scans;
mod session;

use axum::Router;
use axum::middleware::from_fn_with_state;
use axum::response::Redirect;
use axum::routing::{any, get, post};

pub use self::page::explain_oversized_form;
use crate::services::AppState;

const HOME_PATH: &str = "/publisher/scans";
const LIVE_PATH: &str = "/publisher/live";

pub fn create_anonymous_router() -> Router<AppState> {
    Router::new()
        .route("/publisher/assets/{name}", get(assets::get_asset))
        .route(
            "/publisher/sign-in",
            get(session::show_sign_in).post(session::sign_in),
        )
}

/// The session check covers the whole router, so that no handler can omit it.
pub fn create_signed_in_router(state: &AppState) -> Router<AppState> {
    Router::new()
        .route("/publisher", get(Redirect::to(HOME_PATH)))
        .route("/publisher/", get(Redirect::to(HOME_PATH)))
        .route("/publisher/sign-out", post(session::sign_out))
        .route(LIVE_PATH, get(live::open_socket))
        .route(HOME_PATH, get(queue::show_queue))
        .route("/publisher/scans/{id}", get(scans::show_scan))
        .route(
            "/publisher/scans/{id}/pages/{index}",
            get(scans::get_page_image),
        )
        .route(
            "/publisher/scans/{id}/decision",
            post(scan_forms::save_decision),
        )
        .route(
            "/publisher/scans/{id}/publish",
            get(scan_forms::show_publish).post(scan_forms::publish_scan),
        )
        .route(
            "/publisher/scans/{id}/delete",
            get(scan_forms::show_delete).post(scan_forms::delete_scan),
        )
        .route("/publisher/books", get(books::show_books))
        .route(
            "/publisher/books/new",
            get(book_upload::show_new).post(book_upload::create_book),
        )
        .route("/publisher/books/{id}", get(books::show_book))
        .route(
            "/publisher/books/{id}/status",
            post(book_forms::change_status),
        )
        .route(
            "/publisher/books/{id}/edit",
            get(book_forms::show_edit).post(book_forms::edit_book),
        )
        .route(
            "/publisher/books/{id}/replace",
            get(book_upload::show_replace).post(book_upload::replace_text),
        )
        .route(
            "/publisher/books/{id}/delete",
            get(book_forms::show_delete).post(book_forms::delete_book),
        )
        .route(
            "/publisher/categories",
            get(categories::show_categories).post(categories::create_category),
        )
        .route(
            "/publisher/categories/{id}",
            get(categories::show_category).post(categories::rename_category),
        )
        .route(
            "/publisher/categories/{id}/move",
            post(categories::move_category),
        )
        .route(
            "/publisher/categories/{id}/delete",
            get(categories::show_delete).post(categories::delete_category),
        )
        .route("/publisher/{*path}", any(page::reject_unknown_page))
        .route_layer(from_fn_with_state(state.clone(), session::require_session))
}
