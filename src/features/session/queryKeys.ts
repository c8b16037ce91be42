/** The prefix of every query that needs a session. These queries are removed when it ends. */
export const PERSONAL_KEY = ['me'] as const;

export const CURRENT_USER_KEY = [...PERSONAL_KEY, 'profile'] as const;
