// Shows the total with the chosen tip on the submit button. The form also works without it.

const form = document.querySelector('.payment-form');

const updateSubmitLabel = () => {
  const choice = form.querySelector('[name="tip"]:checked');
  if (choice) {
    form.querySelector('#submit-label').textContent =
      choice.dataset.submitLabel;
  }
};

form.addEventListener('change', updateSubmitLabel);
// A browser restores the chosen tip on Back without a change event.
window.addEventListener('pageshow', updateSubmitLabel);
