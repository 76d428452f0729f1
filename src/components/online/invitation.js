/** Splits a username or password into two groups that are easy to read aloud. Join ignores the space. */
export function formatCredential(credential) {
  const groupLength = Math.ceil(credential.length / 2);

  return `${credential.slice(0, groupLength)} ${credential.slice(groupLength)}`;
}

/** The text that Copy and Share hand over. `password` is null on a device that did not create it. */
export function getInvitationText(t, { joinUrl, password, username }) {
  const linkText = t('online:invite.linkText', { joinUrl });

  return password ? `${linkText}\n\n${t('online:invite.credentialsText', { username, password })}` : linkText;
}
