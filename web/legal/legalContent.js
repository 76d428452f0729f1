// One entry per table of the server's database. Update it with the models and the cleanup job.
export const STORED_RECORDS = [
  {
    titleKey: 'legal:records.account.title',
    textKey: 'legal:records.account.text',
    retentionKey: 'legal:records.account.retention',
  },
  {
    titleKey: 'legal:records.subscription.title',
    textKey: 'legal:records.subscription.text',
    retentionKey: 'legal:records.account.retention',
  },
  {
    titleKey: 'legal:records.signInCode.title',
    textKey: 'legal:records.signInCode.text',
    retentionKey: 'legal:records.signInCode.retention',
  },
  {
    titleKey: 'legal:records.signedInDevice.title',
    textKey: 'legal:records.signedInDevice.text',
    retentionKey: 'legal:records.signedInDevice.retention',
  },
  {
    titleKey: 'legal:records.onlineSession.title',
    textKey: 'legal:records.onlineSession.text',
    retentionKey: 'legal:records.onlineSession.retention',
  },
  {
    titleKey: 'legal:records.attemptCounter.title',
    textKey: 'legal:records.attemptCounter.text',
    retentionKey: 'legal:records.attemptCounter.retention',
  },
];

export const LEGAL_PAGES = {
  privacy: {
    titleKey: 'legal:privacy.title',
    summaryKey: 'legal:privacy.summary',
    sections: [
      { titleKey: 'legal:privacy.neverStored.title', textKey: 'legal:privacy.neverStored.text' },
      { titleKey: 'legal:privacy.device.title', textKey: 'legal:privacy.device.text' },
      { titleKey: 'legal:privacy.recipients.title', textKey: 'legal:privacy.recipients.text' },
    ],
  },
  terms: {
    titleKey: 'legal:terms.title',
    summaryKey: 'legal:terms.summary',
    sections: [
      { titleKey: 'legal:terms.professionalUse.title', textKey: 'legal:terms.professionalUse.text' },
      { titleKey: 'legal:terms.safety.title', textKey: 'legal:terms.safety.text' },
      { titleKey: 'legal:terms.account.title', textKey: 'legal:terms.account.text' },
      { titleKey: 'legal:terms.subscription.title', textKey: 'legal:terms.subscription.text' },
      { titleKey: 'legal:terms.availability.title', textKey: 'legal:terms.availability.text' },
    ],
  },
  deleteAccount: {
    titleKey: 'legal:deleteAccount.title',
    summaryKey: 'legal:deleteAccount.summary',
    sections: [
      { titleKey: 'legal:deleteAccount.steps.title', textKey: 'legal:deleteAccount.steps.text' },
      { titleKey: 'legal:deleteAccount.deleted.title', textKey: 'legal:deleteAccount.deleted.text' },
      { titleKey: 'legal:deleteAccount.kept.title', textKey: 'legal:deleteAccount.kept.text' },
      { titleKey: 'legal:deleteAccount.subscription.title', textKey: 'legal:deleteAccount.subscription.text' },
    ],
  },
};
