export default {
  COMPANY_PICKER_TITLE: 'Choose a company',
  COMPANY_PICKER_INTRO: 'The company sets the brand that customers see, and the finance companies that you can offer.',
  COMPANY_CURRENT: 'Current company',
  COMPANY_LOGO: '%{name} logo',
  COMPANY_NONE_TITLE: 'No company yet',
  COMPANY_NONE_TEXT: 'Ask your administrator to add you to a company.',
}
