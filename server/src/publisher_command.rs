//! The `publisher` subcommand.

use std::io::{self, IsTerminal};

use anyhow::ensure;

use crate::config::{AccountAction, AccountCommand};
use crate::models::database::open_pool;
use crate::services::publisher::accounts;

pub async fn run_account_command(command: AccountCommand) -> anyhow::Result<()> {
    let pool = open_pool(&command.database.database_url).await?;
    match command.action {
        AccountAction::Create { email } => {
            accounts::create_account(&pool, &email, &read_password()?).await?
        }
        AccountAction::SetPassword { email } => {
            accounts::set_password(&pool, &email, &read_password()?).await?
        }
        AccountAction::Delete { email } => accounts::delete_account(&pool, &email).await?,
        AccountAction::List => {
            for email in accounts::list_emails(&pool).await? {
                println!("{email}");
            }
        }
    }
    pool.close().await;
    Ok(())
}

/// An argument would show in the process list and in the shell's history.
fn read_password() -> anyhow::Result<String> {
    if !io::stdin().is_terminal() {
        return Ok(io::stdin().lines().next().transpose()?.unwrap_or_default());
    }
    let password = rpassword::prompt_password("Password: ")?;
    ensure!(
        password == rpassword::prompt_password("Password again: ")?,
        "passwords differ"
    );
    Ok(password)
}
