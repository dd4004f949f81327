//! Signing in and out, and the check that guards every other page.

use std::sync::LazyLock;

use askama::Template;
use axum::extract::{Query, Request, State};
use axum::http::{Method, StatusCode};
use axum::middleware::Next;
use axum::response::{IntoResponse, Redirect};
use axum::{Extension, Form};
use axum_extra::extract::cookie::{Cookie, CookieJar, SameSite};
use regex::Regex;
use serde::Deserialize;

use super::page::{
    Notice, PageResult, redirect_with_notice, render_invalid_form, render_page, render_refusal,
};
use super::{HOME_PATH, LIVE_PATH};
use crate::error::AppError;
use crate::services::AppState;
use crate::services::publisher::rate_limit::ClientKey;
use crate::services::publisher::sessions::{self, Session};
use crate::text::compile_regex;

const COOKIE_NAME: &str = "nekudot_session";
const SIGN_IN_PATH: &str = "/publisher/sign-in";

/// Admits only console pages as the destination after sign-in, so that a link cannot redirect elsewhere.
static CONSOLE_PATH: LazyLock<Regex> =
    LazyLock::new(|| compile_regex("^/publisher(/[a-z0-9-]+)+$"));

#[derive(Deserialize)]
pub struct SignInQuery {
    #[serde(default)]
    next: String,
    notice: Option<Notice>,
}

#[derive(Deserialize)]
pub struct SignInForm {
    email: String,
    password: String,
    #[serde(default)]
    next: String,
}

#[derive(Template)]
#[template(path = "sign_in.html")]
struct SignInPage {
    email: String,
    next: String,
    notice: Option<Notice>,
    error: Option<&'static str>,
}

/// Passes the `Session` to the handler as an extension.
pub async fn require_session(
    State(state): State<AppState>,
    jar: CookieJar,
    mut request: Request,
    next: Next,
) -> PageResult {
    let token = jar.get(COOKIE_NAME).map_or("", Cookie::value);
    if let Some(session) = sessions::find_session(&state, token).await? {
        request.extensions_mut().insert(session);
        return Ok(next.run(request).await);
    }
    let path = request.uri().path();
    Ok(if path == LIVE_PATH {
        StatusCode::UNAUTHORIZED.into_response()
    } else if request.method() == Method::GET && CONSOLE_PATH.is_match(path) {
        Redirect::to(&format!("{SIGN_IN_PATH}?next={path}")).into_response()
    } else {
        Redirect::to(SIGN_IN_PATH).into_response()
    })
}

pub async fn show_sign_in(Query(query): Query<SignInQuery>) -> PageResult {
    render_page(SignInPage {
        email: String::new(),
        next: query.next,
        notice: query.notice,
        error: None,
    })
}

pub async fn sign_in(
    State(state): State<AppState>,
    client: ClientKey,
    jar: CookieJar,
    Form(form): Form<SignInForm>,
) -> PageResult {
    let result = sessions::sign_in(&state, client, &form.email, &form.password).await;
    let build_page = |error| SignInPage {
        email: form.email,
        next: form.next.clone(),
        notice: None,
        error: Some(error),
    };
    match result {
        Ok(Some(token)) => {
            let path = if CONSOLE_PATH.is_match(&form.next) {
                &form.next
            } else {
                HOME_PATH
            };
            Ok((jar.add(build_cookie(&state, token)), Redirect::to(path)).into_response())
        }
        Ok(None) => render_invalid_form(build_page("The email or the password is not right.")),
        Err(error @ AppError::RateLimited { .. }) => {
            let page = build_page("You can try 10 times a minute. Wait a minute, then try again.");
            render_refusal(page, &error)
        }
        Err(error) => Err(error.into()),
    }
}

pub async fn sign_out(
    State(state): State<AppState>,
    Extension(session): Extension<Session>,
    jar: CookieJar,
) -> PageResult {
    sessions::sign_out(&state, &session).await?;
    let jar = jar.remove(build_cookie(&state, String::new()));
    Ok((jar, redirect_with_notice(SIGN_IN_PATH, Notice::SignedOut)?).into_response())
}

/// `Lax`, because `Strict` would hide the session from the link in a mail.
fn build_cookie(state: &AppState, token: String) -> Cookie<'static> {
    let public_url = state.publisher.public_url.as_ref();
    Cookie::build((COOKIE_NAME, token))
        .path("/publisher")
        .http_only(true)
        .secure(public_url.is_none_or(|url| url.scheme() == "https"))
        .same_site(SameSite::Lax)
        .build()
}
