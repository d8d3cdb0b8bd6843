// Each condition repeats the WHERE clause of a partial index, which SQLite requires in order to use it.
export const IS_ACTIVE = 'suspended = 0 AND cards.deleted_at IS NULL';
export const IS_NEW = `state = 'new' AND ${IS_ACTIVE}`;
/** Matches relearning cards too. */
export const IS_LEARNING = `due_at IS NOT NULL AND ${IS_ACTIVE}`;
export const IS_REVIEW = `state = 'review' AND ${IS_ACTIVE}`;

/** Matches the review logs of questions answered in this app, undone or not. */
export const IS_ANSWER = "imported = 0 AND mode <> 'triage'";
