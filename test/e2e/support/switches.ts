/** Toggles a checkbox of the development panel, which a phone-sized window hides. */
export const toggleSwitch = (app, id) => app.page.locator(`#${id}`).dispatchEvent('click');

/** Clears "Fail saves" and clicks Retry in one task, before a pending save can remove the button. */
export const retryWithWorkingStorage = app =>
  app.control('Retry').evaluate(retryButton => {
    document.getElementById('failSaves').click();
    retryButton.click();
  });
