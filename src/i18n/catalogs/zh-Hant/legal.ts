import type { Catalog } from '../Catalog';

export const legal: Pick<Catalog, 'legal'> = {
  legal: {
    disclaimer: {
      title: '免責聲明',
      sections: {
        purpose: {
          title: '僅供記錄與分析',
          text: 'Evenpace 不是券商或錢包，不連接任何交易所、不代為下單，也不保管你的資產，絕不會索取私鑰、助記詞或密碼。',
        },
        advice: {
          title: '不提供建議',
          text: 'Evenpace 的任何內容都不是投資建議或獲利保證。過去績效不代表未來表現，投資決策請自行判斷。',
        },
        tax: {
          title: '稅務數字僅為估算',
          text: '稅務數字依你輸入的內容以美元計算，賣出會優先沖銷最早的買進。你所在國家或地區的規定可能不同。這些數字並非稅務或法律建議。',
        },
      },
    },
    privacy: {
      title: '隱私權',
      sections: {
        records: {
          title: '你的紀錄',
          text: '紀錄儲存在這支手機，以及手機本身的備份中。Evenpace 沒有帳號，也沒有伺服器，我們看不到你的紀錄。',
        },
        sync: {
          title: 'iCloud 同步',
          text: '在你開啟之前，同步會保持關閉。開啟後，紀錄會加密存放在你的私人 iCloud 儲存空間，我們無法讀取。',
        },
        crashes: {
          title: '當機報告',
          text: 'App 當機或發生錯誤時，會傳送報告至 Google 的 Firebase Crashlytics 服務。報告包含出錯的程式碼位置、手機型號與系統版本，以及一組隨機的安裝 ID，絕不包含金額、名稱或備註。',
        },
        purchases: { title: '購買', text: '付款由 Apple 處理。我們不會收到你的姓名或付款資訊。' },
        control: {
          title: '你的選擇',
          text: '沒有廣告，也沒有追蹤。你隨時可以在「設定」中匯出資料，或從這支手機清除資料。匯出的檔案並未加密，請妥善保管。',
        },
      },
    },
    terms: {
      title: '使用條款',
      sections: {
        license: {
          title: '使用 Evenpace',
          text: 'Evenpace 依 Apple 標準的《授權應用程式終端使用者授權合約》授權你使用。各項數字取決於你輸入的內容。本 App 依現狀提供，不提供投資、稅務或法律建議。',
        },
        subscription: {
          title: 'Evenpace Pro',
          text: 'Pro 為訂閱服務，確認購買時會向你的 Apple 帳號收費。除非在當期結束前至少 24 小時取消，否則會依顯示的價格自動續訂。你可以在手機「設定」的「訂閱項目」中管理或取消。退款由 Apple 處理。',
        },
        lapse: {
          title: 'Pro 到期後',
          text: '所有資產與交易仍可查看和編輯，也仍可匯出備份。只是無法再新增超過免費額度的資產，也無法使用 Pro 稅務功能。',
        },
        backups: {
          title: '你的資料',
          text: '紀錄屬於你。我們不保留副本，也無法為你救回，請定期匯出備份或開啟 iCloud 同步。',
        },
      },
    },
  },
};
