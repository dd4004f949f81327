use sqlx::MySqlPool;

use crate::support::console::Console;

async fn list_titles(console: &Console) -> Vec<String> {
    console
        .get_page("/publisher/categories")
        .await
        .list_texts(".row b")
}

#[sqlx::test]
async fn category_moves_one_position_and_stops_at_the_end(pool: MySqlPool) {
    let console = Console::start(pool).await;
    console.add_category("A").await;
    console.add_category("B").await;
    let uri = format!(
        "/publisher/categories/{}/move",
        console.add_category("C").await
    );

    for (direction, expected) in [
        ("down", ["A", "B", "C"]),
        ("up", ["A", "C", "B"]),
        ("up", ["C", "A", "B"]),
        ("down", ["A", "C", "B"]),
    ] {
        console.post_form(&uri, &[("direction", direction)]).await;

        assert_eq!(list_titles(&console).await, expected);
    }
}

#[sqlx::test]
async fn category_is_renamed(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_category("A").await;

    console
        .post_form(
            &format!("/publisher/categories/{id}"),
            &[("title_he", "מוסר")],
        )
        .await;

    assert_eq!(list_titles(&console).await, ["מוסר"]);
}

#[sqlx::test]
async fn only_a_category_with_no_books_is_deleted(pool: MySqlPool) {
    let console = Console::start(pool).await;
    console.add_book("text").await;
    console.add_category("Empty").await;

    for path in console
        .get_page("/publisher/categories")
        .await
        .list_attributes(".row", "href")
    {
        console.post_form(&format!("{path}/delete"), &[]).await;
    }

    assert_eq!(list_titles(&console).await, ["Essays"]);
}
