//! A loopback SMTP server that records messages, and refuses them on demand.

use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use super::TestApp;

#[derive(Default)]
pub struct SmtpServer {
    pub is_refusing: AtomicBool,
    messages: Mutex<Vec<String>>,
}

impl SmtpServer {
    /// Returns the server, and an instance of `app` that sends mail to it.
    pub async fn start(app: TestApp) -> (TestApp, Arc<Self>) {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let app = app.configure_publisher(|config| {
            config.smtp_url = Some(format!("smtp://{}", listener.local_addr().unwrap()));
            config.mail_from = "nekudot@example.org".parse().ok();
            config.mail_to = "publisher@example.org".parse().ok();
            config.public_url = "https://example.org".parse().ok();
        });
        let server = Arc::new(Self::default());
        let task_server = server.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                task_server.serve_connection(stream).await.ok();
            }
        });
        (app, server)
    }

    pub fn list_messages(&self) -> Vec<String> {
        self.messages.lock().unwrap().clone()
    }

    async fn serve_connection(&self, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if self.is_refusing.load(Ordering::Relaxed) {
                return writer.write_all(b"451 try later\r\n").await;
            }
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message = Vec::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message.push(line);
                }
                self.messages.lock().unwrap().push(message.join("\n"));
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }
}
