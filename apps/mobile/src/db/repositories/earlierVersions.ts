import type { LocalDate } from '@/domain/days';
import type { EarlierVersion } from '@/domain/earlierVersions';
import type { Sql } from '@/platform/database/types';

const SAME_ANSWER = 'promptId = ?1 AND date = ?2';

/** Latest first. */
export function readEarlierVersions(
  sql: Sql,
  promptId: string,
  date: LocalDate
): Promise<EarlierVersion[]> {
  return sql.all(
    `SELECT * FROM earlier_versions WHERE ${SAME_ANSWER} ORDER BY keptAt DESC, rowid DESC`,
    [promptId, date]
  );
}

export function eraseEarlierVersion(sql: Sql, version: EarlierVersion): Promise<void> {
  return sql.run(`DELETE FROM earlier_versions WHERE ${SAME_ANSWER} AND content = ?3`, [
    version.promptId,
    version.date,
    version.content,
  ]);
}

export async function keepEarlierVersion(sql: Sql, version: EarlierVersion): Promise<void> {
  const { promptId, date, kind, content, reason, keptAt } = version;
  await eraseEarlierVersion(sql, version);
  await sql.run('INSERT INTO earlier_versions VALUES (?, ?, ?, ?, ?, ?)', [
    promptId,
    date,
    kind,
    content,
    reason,
    keptAt,
  ]);
}

export function eraseVersionsKeptBefore(sql: Sql, instant: number): Promise<void> {
  return sql.run('DELETE FROM earlier_versions WHERE keptAt < ?', [instant]);
}

/** Drops the over-long texts that `text` is an edit of, so that each keystroke does not add one. */
export function eraseOverlongVersions(
  sql: Sql,
  promptId: string,
  date: LocalDate,
  text: string
): Promise<void> {
  return sql.run(
    `DELETE FROM earlier_versions WHERE ${SAME_ANSWER} AND reason = 'tooLong'
     AND (instr(?3, substr(content, 1, 100)) OR instr(?3, substr(content, -100)))`,
    [promptId, date, text]
  );
}
