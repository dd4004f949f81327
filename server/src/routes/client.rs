//! Identifies the client of a request for rate limits.

use std::net::{IpAddr, SocketAddr};

use axum::extract::FromRequestParts;
use axum::http::HeaderMap;
use axum::http::request::Parts;

use crate::error::AppError;
use crate::middleware::PeerAddress;
use crate::services::AppState;
use crate::services::publisher::rate_limit::ClientKey;

impl FromRequestParts<AppState> for ClientKey {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, AppError> {
        let peer_address = parts.extensions.get().map(|PeerAddress(address)| *address);
        find_forwarded_address(&parts.headers, state.publisher.trusted_proxy_count)
            .or(peer_address)
            .map(Self::from)
            .ok_or_else(|| AppError::Internal("request has no peer address".to_owned()))
    }
}

/// Each proxy appends the address of its own peer. Entries left of the trusted ones come from the client.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    let entry = str::from_utf8(entry).ok()?.trim();
    // Some load balancers append the port.
    entry
        .parse()
        .or_else(|_| entry.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn entries_from_the_client_do_not_change_its_address(prefix in "[ -~]{0,40}", address: IpAddr) {
            let mut headers = HeaderMap::new();
            headers.insert("x-forwarded-for", format!("{prefix}, {address}").parse().unwrap());

            prop_assert_eq!(find_forwarded_address(&headers, 1), Some(address));
        }
    }
}
