/** The account that every development and test database gets. */
export const TEST_LOGIN = { email: 'publisher@example.org', password: 'development-only' };
