import {expect} from '@playwright/test';

const MIN_TARGET_SIZE_DP = 44;

/** Runs in the page. Returns the controls that a screen reader reaches, in focus order. */
const listControls = () =>
  [
    ...document.querySelectorAll(
      '[tabindex="0"], button, input, select, textarea',
    ),
  ]
    .filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    )
    .map(element => ({
      name: element.ariaLabel ?? element.innerText,
      hasRole: element.role !== null || element.tagName !== 'DIV',
      box: element.getBoundingClientRect().toJSON(),
    }));

const isInReadingOrder = (previousBox, box) =>
  box.top >= previousBox.bottom - 1 ||
  (box.bottom > previousBox.top && box.left > previousBox.left);

const listProblems = ({name, hasRole, box}, previousControl) =>
  [
    !hasRole && 'has no role',
    !/[\p{L}\d]/u.test(name) && 'has no label',
    Math.round(Math.min(box.width, box.height)) < MIN_TARGET_SIZE_DP &&
      `is ${box.width} x ${box.height} dp`,
    previousControl &&
      !isInReadingOrder(previousControl.box, box) &&
      `is focused after "${previousControl.name}" but drawn before it`,
  ]
    .filter(Boolean)
    .map(problem => `"${name}" ${problem}`);

/** Waits for `screenText`, then checks the role, label, size and focus order of every control. */
export const expectAccessibleControls = async (page, screenText) => {
  await expect(page.getByText(screenText).last()).toBeVisible();
  await expect
    .poll(async () => {
      const controls = await page.evaluate(listControls);
      return controls.length === 0
        ? ['The screen has no controls.']
        : controls.flatMap((control, index) =>
            listProblems(control, controls[index - 1]),
          );
    }, `controls beside "${screenText}"`)
    .toEqual([]);
};
