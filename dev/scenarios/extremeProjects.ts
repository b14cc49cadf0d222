import { buildTrackedProject, MONDAY, TUESDAY, WEDNESDAY } from '../../test/factories';
import { createEntry } from './sampleProjects';

/** 60, 12 and 100 characters: the limit of each. */
const LONGEST_NAME = 'Transcribe the complete municipal archive of harbour records';
const LONGEST_UNIT = 'measurements';
const LONGEST_NOTE =
  'Worked through the water-damaged ledgers from the east warehouse, and checked each column two times.';

export function createExtremeProject() {
  return buildTrackedProject(
    {
      name: LONGEST_NAME,
      unit: LONGEST_UNIT,
      totalAmount: 1_000_000,
      bufferDays: 1,
      dailyCap: 200_000,
      priority: 'high',
    },
    [
      createEntry(MONDAY, '18:00', 125_000),
      createEntry(TUESDAY, '18:00', -12_500),
      createEntry(WEDNESDAY, '10:00', 111_111, LONGEST_NOTE),
    ],
  );
}

/** All 1,000,000 are due today. */
export function createMillionTodayProject() {
  return buildTrackedProject({
    name: LONGEST_NAME,
    unit: LONGEST_UNIT,
    totalAmount: 1_000_000,
    deadline: WEDNESDAY,
  });
}

export function createExtremeCompletedProject() {
  return buildTrackedProject(
    {
      name: LONGEST_NAME,
      unit: LONGEST_UNIT,
      totalAmount: 1_000_000,
      status: 'completed',
      completedDate: TUESDAY,
    },
    [createEntry(TUESDAY, '18:00', 1_000_000, LONGEST_NOTE)],
  );
}

function buildNamedProject(name: string, unit: string) {
  return buildTrackedProject({ name, unit }, [
    createEntry(MONDAY, '18:00', 10),
    createEntry(TUESDAY, '18:00', 10),
  ]);
}

export const createEmojiProject = () => buildNamedProject('📚🎓 Finals ✍️', '📄');
export const createArabicProject = () => buildNamedProject('مراجعة رسالة الماجستير', 'صفحة');
export const createChineseProject = () => buildNamedProject('毕业论文初稿与参考文献整理', '页');
