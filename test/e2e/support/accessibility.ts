import AxeBuilder from '@axe-core/playwright';
import { expect } from './app';

export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Live View is a camera picture with no title.
    .disableRules('page-has-heading-one')
    .setLegacyMode()
    .analyze();
  expect.soft(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
