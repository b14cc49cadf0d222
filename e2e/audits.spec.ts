// The scenarios pass when the audits find nothing, so these tests show that the audits can fail.
import { expect, test } from '@playwright/test';

import { injectAxe, listAxeFindings } from './support/axe';
import { listControlProblems } from './support/controlAudit';
import { listLayoutProblems } from './support/layoutAudit';

const CASES = [
  {
    audit: listControlProblems,
    html: '<button style="width: 44px; height: 40px">Go</button>',
    problem: '"Go" is 44×40',
  },
  {
    audit: listControlProblems,
    html: '<div tabindex="0" style="height: 44px">Go</div>',
    problem: '"Go" has no control role',
  },
  {
    audit: listControlProblems,
    html: '<button style="width: 44px; height: 44px"></button>',
    problem: 'has no name',
  },
  {
    audit: listLayoutProblems,
    html: '<div style="width: 30px; overflow: hidden">1,000,000</div>',
    problem: 'Text "1,000,000" is cut off',
  },
  {
    audit: listLayoutProblems,
    html: '<div style="width: 30px; overflow-wrap: break-word">1,000,000</div>',
    problem: 'A number in "1,000,000" wraps',
  },
  {
    audit: listLayoutProblems,
    html: '<div style="overflow: hidden auto"><div role="button" style="width: 500px">Go</div></div>',
    problem: 'Control "Go" is cut off',
  },
];

for (const { audit, html, problem } of CASES) {
  test(`the audit reports: ${problem}`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(audit)).toEqual([expect.stringContaining(problem)]);
  });
}

test('axe reports low contrast', async ({ page }) => {
  await page.setContent('<p style="color: #ccc">Faint text</p>');
  await injectAxe(page);

  expect(await listAxeFindings(page)).toContainEqual(expect.stringContaining('color-contrast'));
});
