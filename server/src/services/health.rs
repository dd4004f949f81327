use super::AppState;
use crate::api::{Health, HealthStatus};
use crate::error::{AppError, AppResult};
use crate::models::database::ping_database;

pub async fn check_health(state: &AppState) -> AppResult<Health> {
    ping_database(&state.pool)
        .await
        .map_err(|error| AppError::DatabaseUnavailable(error.into()))?;
    Ok(Health {
        status: HealthStatus::Ok,
    })
}
