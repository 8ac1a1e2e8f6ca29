export const legal = {
  legal: {
    disclaimer: {
      title: 'Disclaimer',
      sections: {
        purpose: {
          title: 'Recording and analytics only',
          text: 'Evenpace is not a broker or a wallet. It connects to no exchange, places no trades and holds none of your assets. It never asks for private keys, seed phrases or passwords.',
        },
        advice: {
          title: 'No advice',
          text: 'Nothing in Evenpace is investment advice or a promise of returns. Past results don’t predict future ones, and your decisions are your own.',
        },
        tax: {
          title: 'Tax figures are estimates',
          text: 'They match sells to your oldest buys first, in US dollars, from what you entered. Your country’s rules may differ. They are not tax or legal advice.',
        },
      },
    },
    privacy: {
      title: 'Privacy',
      sections: {
        records: {
          title: 'Your records',
          text: 'They are stored on this phone, and in your phone’s own backups. There is no account and no Evenpace server, and we can’t see them.',
        },
        sync: {
          title: 'iCloud sync',
          text: 'It is off until you turn it on. Your records are then stored, encrypted, in your private iCloud storage, which we can’t read.',
        },
        crashes: {
          title: 'Crash reports',
          text: 'When the app crashes or hits an error, it sends a report to Firebase Crashlytics, a Google service. A report has the place in the code, your phone’s model and system version, and a random installation id. It never has amounts, names or notes.',
        },
        purchases: {
          title: 'Purchases',
          text: 'Apple handles payment. We don’t receive your name or payment details.',
        },
        control: {
          title: 'Your choices',
          text: 'There are no ads and no tracking. In Settings you can export your data or erase it from this phone at any time. An exported file isn’t encrypted, so keep it somewhere safe.',
        },
      },
    },
    terms: {
      title: 'Terms of Use',
      sections: {
        license: {
          title: 'Using Evenpace',
          text: 'Evenpace is licensed to you under Apple’s Standard Licensed Application End User License Agreement. Its figures depend on what you enter, and it is provided as is, without investment, tax or legal advice.',
        },
        subscription: {
          title: 'Evenpace Pro',
          text: 'Pro is a subscription charged to your Apple Account when you confirm it. It renews automatically at the price shown unless you cancel at least 24 hours before the period ends. You can manage or cancel it under Subscriptions in your phone’s Settings. Apple handles refunds.',
        },
        lapse: {
          title: 'If Pro ends',
          text: 'All your assets and trades stay readable and editable, and you can still export a backup. Only adding assets beyond the free limit and the Pro tax features stop.',
        },
        backups: {
          title: 'Your data',
          text: 'Your records belong to you. We keep no copy and can’t recover them, so export a backup now and then, or turn on iCloud sync.',
        },
      },
    },
  },
} as const;
