use std::sync::atomic::Ordering;

use nekudot_server::services::publisher::mail::run_next_job;
use serde_json::json;
use sqlx::MySqlPool;

use crate::support::TestApp;
use crate::support::scan::send_scan;
use crate::support::smtp::SmtpServer;

async fn run_mail_jobs(app: &TestApp) {
    while run_next_job(&app.state).await.unwrap() {}
}

fn list_subjects(smtp: &SmtpServer) -> Vec<String> {
    let messages = smtp.list_messages().join("\n");
    messages
        .lines()
        .filter_map(|line| line.strip_prefix("Subject: "))
        .map(str::to_owned)
        .collect()
}

#[sqlx::test]
async fn each_revision_is_mailed_once(pool: MySqlPool) {
    let (app, smtp) = SmtpServer::start(TestApp::start(pool, &[]).await).await;

    for revision in [7, 7, 9, 7] {
        tokio::join!(
            send_scan(&app, json!({ "revision": revision })),
            send_scan(&app, json!({ "revision": revision }))
        );
        tokio::join!(run_mail_jobs(&app), run_mail_jobs(&app));
    }

    assert_eq!(
        list_subjects(&smtp),
        ["New scan: Letters", "Updated scan: Letters"]
    );
}

#[sqlx::test]
async fn refused_mail_is_sent_later(pool: MySqlPool) {
    let (app, smtp) = SmtpServer::start(TestApp::start(pool, &[]).await).await;
    send_scan(&app, json!({})).await;

    for is_refusing in [true; 40].into_iter().chain([false]) {
        smtp.is_refusing.store(is_refusing, Ordering::Relaxed);
        run_mail_jobs(&app).await;
        let skip_an_hour = "UPDATE mail_jobs SET available_at = available_at - INTERVAL 1 HOUR";
        sqlx::query(skip_an_hour).execute(&app.pool).await.unwrap();
    }

    assert_eq!(list_subjects(&smtp), ["New scan: Letters"]);
}

#[sqlx::test]
async fn line_breaks_in_a_title_add_no_header(pool: MySqlPool) {
    let (app, smtp) = SmtpServer::start(TestApp::start(pool, &[]).await).await;
    send_scan(
        &app,
        json!({ "title": "A\r\nBcc: x@example.org\n\n<b>../B" }),
    )
    .await;

    run_mail_jobs(&app).await;

    let message = smtp.list_messages().remove(0);
    let headers = message.split("\n\n").next().unwrap().lines();
    let names: Vec<&str> = headers
        .map(|header| header.split(':').next().unwrap())
        .collect();
    assert_eq!(
        names,
        [
            "From",
            "To",
            "Subject",
            "Message-ID",
            "Content-Type",
            "Content-Transfer-Encoding",
            "MIME-Version",
            "Date"
        ]
    );
    assert_eq!(
        list_subjects(&smtp),
        ["New scan: A Bcc: x@example.org <b>../B"]
    );
}
