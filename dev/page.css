/* As on a phone, so that the dev panel lies under the app. */
#root {
  flex-direction: column;
}
