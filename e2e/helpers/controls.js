// `scope` is a page or a locator. Role queries skip the screens beneath the top one.

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(scope, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await scope.getByRole('textbox', { name, exact: true }).fill(value);
  }
}
