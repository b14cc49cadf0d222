import { buildData, buildTrackedProject, MONDAY } from '../../test/factories';
import {
  createNovel,
  createProblemSet,
  createThesis,
  createVocabulary,
  SAMPLE_NOW,
} from './sampleProjects';
import type { Scenario } from './types';

export const SCENARIOS: Record<string, Scenario> = {
  basic: {
    now: `${MONDAY}T09:00`,
    createData: () => buildData([buildTrackedProject({ isFocus: true })]),
  },
  home: {
    now: SAMPLE_NOW,
    createData: () =>
      buildData([createThesis(), createProblemSet(), createNovel(), createVocabulary()]),
  },
};
