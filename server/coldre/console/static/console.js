// Every page works without this script. It guards against a double submission and lost input.

let hasUnsavedInput = false;

document.addEventListener("input", (event) => {
  hasUnsavedInput ||=
    event.target.form?.hasAttribute("data-warn-unsaved") ?? false;
});

document.addEventListener("submit", (event) => {
  if (event.target.hasAttribute("aria-busy")) {
    event.preventDefault();
  } else if (event.target.method === "post") {
    event.target.setAttribute("aria-busy", "true");
    hasUnsavedInput = false;
  }
});

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedInput) event.preventDefault();
});

// The back/forward cache restores a submitted form as it was left.
window.addEventListener("pageshow", () => {
  for (const form of document.forms) form.removeAttribute("aria-busy");
});
