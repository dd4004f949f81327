//! Limits each client's requests. The counts are in memory only.

use std::net::{IpAddr, Ipv6Addr};

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};

use crate::error::{AppError, AppResult};

/// An IPv6 subscriber has a whole /64 network.
const IPV6_NETWORK_MASK: u128 = u128::MAX << 64;

/// Implements neither `Debug` nor `Display`, so that an address cannot reach a log.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientKey(IpAddr);

impl From<IpAddr> for ClientKey {
    fn from(address: IpAddr) -> Self {
        Self(match address.to_canonical() {
            IpAddr::V6(address) => {
                Ipv6Addr::from_bits(address.to_bits() & IPV6_NETWORK_MASK).into()
            }
            address => address,
        })
    }
}

pub(super) struct ClientRateLimit {
    limiter: DefaultKeyedRateLimiter<ClientKey>,
    description: &'static str,
}

impl ClientRateLimit {
    pub fn new(quota: Quota, description: &'static str) -> Self {
        Self {
            limiter: DefaultKeyedRateLimiter::keyed(quota),
            description,
        }
    }

    pub fn count_request(&self, client: ClientKey) -> AppResult<()> {
        self.limiter
            .check_key(&client)
            .map_err(|denial| AppError::RateLimited {
                limit: self.description,
                retry_after: denial.wait_time_from(self.limiter.clock().now()),
            })
    }

    pub fn remove_idle_clients(&self) {
        self.limiter.retain_recent();
        self.limiter.shrink_to_fit();
    }
}
