/* The page defines the colour variables from the app's theme. */
@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('?asset=regular.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('?asset=semibold.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url('?asset=bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
p:empty,
.fieldError:not(:empty) + .caption {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primaryText);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--textPrimary);
  font:
    0.875rem/1.55 Poppins,
    system-ui,
    sans-serif;
}

main,
header,
form,
.field {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  max-width: 460px;
  margin: 0 auto;
  padding: 16px 16px 32px;
}

@media (min-width: 768px) {
  main {
    padding-top: 8vh;
  }
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.25rem;
  font-weight: 700;
}

.wordmark img {
  width: 40px;
  height: 40px;
  border-radius: 10px;
}

header {
  position: relative;
  overflow: hidden;
  gap: 8px;
  padding: 20px 16px;
  border-radius: 24px;
  background: var(--primary) var(--summaryGradient);
  box-shadow: var(--raisedShadow);
  color: var(--onPrimaryMuted);
}

header::before {
  content: '';
  position: absolute;
  top: -70px;
  right: -50px;
  width: 160px;
  height: 160px;
  border-radius: 50%;
  background: var(--onPrimaryOverlay);
  opacity: 0.5;
}

h1 {
  color: var(--onPrimary);
  font-size: 1.5rem;
  line-height: 1.33;
}

h1:focus-visible {
  outline: none;
}

form {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  box-shadow: var(--cardShadow);
}

button,
a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: none;
  color: var(--primaryText);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

button:active,
a:active {
  opacity: 0.7;
}

.primary {
  min-height: 54px;
  margin-top: 4px;
  background: var(--primary) var(--primaryGradient);
  box-shadow: var(--raisedShadow);
  color: var(--onPrimary);
  font-size: 1rem;
}

.primary:disabled::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .primary:disabled::before {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 16px;
  background: var(--border);
}

.segments button {
  flex: 1;
  border-radius: 12px;
  color: var(--textSecondary);
}

.segments [aria-pressed='true'] {
  background: var(--surfaceRaised);
  color: var(--primaryText);
}

.field {
  gap: 4px;
}

label {
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid var(--borderStrong);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* Safari zooms in on a smaller input. */
  font-size: 1rem;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--errorText);
  outline-color: var(--errorText);
}

.passwordInput {
  position: relative;
}

.passwordInput input {
  padding-right: 6rem;
}

.passwordInput button {
  position: absolute;
  inset: 4px 4px 4px auto;
}

.caption {
  color: var(--textSecondary);
  font-size: 0.75rem;
}

.footnote {
  padding: 0 16px;
  text-align: center;
}

.fieldError {
  color: var(--errorText);
  font-size: 0.75rem;
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
}

.error {
  background: var(--errorContainer);
  color: var(--errorText);
}

.success {
  background: var(--successContainer);
  color: var(--successText);
}
