import type { Catalog } from '../Catalog';

export const legal: Pick<Catalog, 'legal'> = {
  legal: {
    disclaimer: {
      title: '免责声明',
      sections: {
        purpose: {
          title: '仅用于记录和分析',
          text: 'Evenpace 不是券商或钱包，不连接任何交易所，不执行交易，也不托管你的资产，绝不索要私钥、助记词或密码。',
        },
        advice: {
          title: '不提供建议',
          text: 'Evenpace 中的任何内容均不构成投资建议或收益承诺。过往业绩不预示未来表现，投资决策由你自行作出。',
        },
        tax: {
          title: '税务数据仅为估算',
          text: '税务数据根据你输入的内容以美元计算，卖出优先匹配最早的买入。你所在国家或地区的规定可能有所不同。这些数据不构成税务或法律建议。',
        },
      },
    },
    privacy: {
      title: '隐私',
      sections: {
        records: {
          title: '你的记录',
          text: '记录保存在本机以及手机自身的备份中。Evenpace 没有账户，也没有服务器，我们无法查看你的记录。',
        },
        sync: {
          title: 'iCloud 同步',
          text: '在你打开之前，同步保持关闭。打开后，记录会加密保存在你的私人 iCloud 储存空间中，我们无法读取。',
        },
        crashes: {
          title: '崩溃报告',
          text: 'App 崩溃或出错时，会向 Google 的 Firebase Crashlytics 服务发送报告。报告包含出错的代码位置、手机型号和系统版本，以及一个随机安装 ID，绝不包含金额、名称或备注。',
        },
        purchases: { title: '购买', text: '付款由 Apple 处理。我们不会收到你的姓名或付款信息。' },
        control: {
          title: '你的选择',
          text: '没有广告，也没有跟踪。你可以随时在“设置”中导出数据，或将其从本机抹掉。导出的文件未加密，请妥善保管。',
        },
      },
    },
    terms: {
      title: '使用条款',
      sections: {
        license: {
          title: '使用 Evenpace',
          text: 'Evenpace 依据 Apple 标准的《许可应用程序最终用户许可协议》许可你使用。各项数据取决于你输入的内容。本 App 按现状提供，不提供投资、税务或法律建议。',
        },
        subscription: {
          title: 'Evenpace Pro',
          text: 'Pro 为订阅服务，确认购买时从你的 Apple 账户扣费。除非在当前周期结束前至少 24 小时取消，否则将按所示价格自动续期。你可以在手机“设置”的“订阅”中管理或取消。退款由 Apple 处理。',
        },
        lapse: {
          title: 'Pro 到期后',
          text: '所有资产和交易仍可查看和编辑，也仍可导出备份。只是无法再添加超出免费额度的资产，也无法使用 Pro 税务功能。',
        },
        backups: {
          title: '你的数据',
          text: '记录归你所有。我们不保留副本，也无法为你找回，请定期导出备份或打开 iCloud 同步。',
        },
      },
    },
  },
};
