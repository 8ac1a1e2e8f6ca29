import { readCsvTable } from '../../src/domain/csv/readCsvTable';
import { describeTrades, planLines } from './planText';

const LAYOUTS = [
  {
    name: 'Coinbase',
    text: `Transactions
User,Example,0000

ID,Timestamp,Transaction Type,Asset,Quantity Transacted,Price Currency,Price at Transaction,Subtotal,Total (inclusive of fees and/or spread),Fees and/or Spread,Notes
c,2024-03-02 10:00:00 UTC,Advanced Trade Sell,BTC,-1E-03,EUR,€60000,-€60.00,-€59.00,€1.00,
b,2024-02-02 10:00:00 UTC,Staking Income,ETH,0.001,EUR,€3000,€3.00,€3.00,€0.00,
a,2024-01-02 10:00:00 UTC,Buy,BTC,0.002,EUR,€39800,€80.00,€83.00,€3.00,`,
    trades: [
      '2024-01-02 buy 0.002 BTC @ 40000 + 3 EUR',
      '2024-03-02 sell 0.001 BTC @ 60000 + 1 EUR',
    ],
  },
  {
    name: 'Coinbase with the currency in the header',
    text: `Timestamp,Transaction Type,Asset,Quantity Transacted,USD Spot Price at Transaction,USD Subtotal,USD Total (inclusive of fees),USD Fees,Notes
2020-04-20T04:05:40Z,Buy,ETH,0.5,200,100,101.49,1.49,`,
    trades: ['2020-04-20 buy 0.5 ETH @ 200 + 1.49 USD'],
  },
  {
    name: 'Kraken trades',
    text: `"txid","ordertxid","pair","time","type","ordertype","price","cost","fee","vol","margin","misc","ledgers"
"T1","O1","XXBTZEUR","2021-11-12 19:04:13.6946","buy","limit",50000.0,500.0,0.8,0.01,0.0,"","L1,L2"
"T2","O2","XDG/USD","2021-11-13 19:04:13.1","buy","market",0.25,25.0,0.04,100.0,0.0,"","L3,L4"
"T3","O3","XETHXXBT","2021-11-14 19:04:13.1","buy","market",0.07,0.07,0.0001,1.0,0.0,"","L5,L6"`,
    trades: [
      '2021-11-12 buy 0.01 BTC @ 50000 + 0.8 EUR',
      '2021-11-13 buy 100 DOGE @ 0.25 + 0.04 USD',
    ],
  },
  {
    name: 'Binance trades',
    text: `Date(UTC),Pair,Side,Price,Executed,Amount,Fee
2024-01-05 10:00:00,BTCUSDT,BUY,"40,000.00",0.05BTC,"2,000.00USDT",0.00005BTC
2024-01-06 10:00:00,1INCHEUR,BUY,0.5,20.01INCH,10EUR,0.01EUR`,
    trades: [
      '2024-01-05 buy 0.04995 BTC @ 40000 + 2 USD',
      '2024-01-06 buy 20 1INCH @ 0.5 + 0.01 EUR',
    ],
  },
  {
    name: 'older Binance trades',
    text: `Date(UTC),Market,Type,Price,Amount,Total,Fee,Fee Coin
2021-01-05 10:00:00,ETHBUSD,BUY,1000,2,2000,2,BUSD`,
    trades: ['2021-01-05 buy 2 ETH @ 1000 + 2 USD'],
  },
  {
    name: 'Binance Auto-Invest',
    text: `Auto-Invest Date(UTC),Holding Coin,Amount per period,Trading Fee,Units,From,Status
5/13/2023 14:00,SOL,25.05000000 USDT,0.05000000 USDT,1.25000000 SOL,Spot Wallet,Success
5/20/2023 14:00,SOL,25.05000000 USDT,0.05000000 USDT,1.25000000 SOL,Spot Wallet,Failed`,
    trades: ['2023-05-13 buy 1.25 SOL @ 20 + 0.05 USD'],
  },
  {
    name: 'Robinhood',
    text: `"Activity Date","Process Date","Settle Date","Instrument","Description","Trans Code","Quantity","Price","Amount"
"9/20/2023","9/20/2023","9/21/2023","ACME","ACME Call","BTC","1","$2.00","($200.00)"
"9/18/2023","9/18/2023","9/20/2023","ACME","Acme
CUSIP: 000000000","Buy","24","$50.00","($1,200.00)"
"","","","","","","","","","The data is for information only."`,
    trades: ['2023-09-18 buy 24 ACME @ 50 + 0 USD'],
  },
  {
    name: 'Robinhood crypto',
    text: `UUID,Time Entered,Symbol,Side,Quantity,State,Order Type,Leaves Quantity,Entered Price,Average Price,Notional
a,"01/15/2023, 10:00:00",BTC,Buy,0.01,Filled,Market,0,"$20,100.00","$20,000.00",($200.00)
b,"01/16/2023, 10:00:00",BTC,Buy,0.01,Canceled,Limit,0,"$19,000.00",,`,
    trades: ['2023-01-15 buy 0.01 BTC @ 20000 + 0 USD'],
  },
  {
    name: 'Schwab',
    text: `Date,Action,Symbol,Description,Quantity,Price,Fees & Comm,Amount
07/15/2024 as of 07/12/2024,Sell,MMF,MONEY FUND,"1,500",$1.00,$2.00,"$1,498.00"
06/20/2024,Reinvest Shares,MMF,MONEY FUND,"2,000",$1.00,,"-$2,000.00"
06/20/2024,Reinvest Dividend,MMF,MONEY FUND,,,,"$2,000.00"
06/19/2024,Buy to Open,ACME 100 C,CALL,1,$2.00,,-$200.00`,
    trades: ['2024-06-20 buy 2000 MMF @ 1 + 0 USD', '2024-07-12 sell 1500 MMF @ 1 + 2 USD'],
  },
  {
    name: 'Fidelity',
    text: `Run Date,Account,Account Number,Action,Symbol,Description,Type,Exchange Quantity,Exchange Currency,Currency,Price,Quantity,Exchange Rate,Commission,Fees,Accrued Interest,Amount,Settlement Date
03/20/2025,Individual,X0,YOU SOLD ACME (ACME) (Cash),ACME,ACME,Cash,0,,USD,30,-4,0,1,0.05,,118.95,03/21/2025
03/18/2025,Individual,X0,DIVIDEND RECEIVED ACME (ACME) (Cash),ACME,ACME,Cash,0,,USD,,0,0,,,,5,
03/14/2025,Individual,X0,YOU BOUGHT ACME (ACME) (Cash),ACME,ACME,Cash,0,,USD,25,10,0,,,,-250,03/17/2025
Date downloaded 04/01/2025`,
    trades: ['2025-03-14 buy 10 ACME @ 25 + 0 USD', '2025-03-20 sell 4 ACME @ 30 + 1.05 USD'],
  },
  {
    name: 'older Fidelity',
    text: `,,,,
,,,,
Run Date,Action,Symbol,Security Description,Security Type,Quantity,Price ($),Commission ($),Fees ($),Accrued Interest ($),Amount ($),Settlement Date
 03/14/2022, REINVESTMENT ACME (ACME), ACME, ACME,Cash,0.5,25,,,,-12.5,`,
    trades: ['2022-03-14 buy 0.5 ACME @ 25 + 0 USD'],
  },
  {
    name: 'Vanguard',
    choices: { currency: 'USD' },
    text: `Account Number,Investment Name,Symbol,Shares,Share Price,Total Value,
1,INDEX FUND,IDX,10,110.5,1105,

Account Number,Trade Date,Settlement Date,Transaction Type,Transaction Description,Investment Name,Symbol,Shares,Share Price,Principal Amount,Commissions and Fees,Net Amount,Accrued Interest,Account Type,
1,2024-07-19,2024-07-22,Buy,Buy,INDEX FUND,IDX,10.0,100.0,-1000.0,2.0,-1002.0,0.0,CASH,
1,2024-08-19,2024-08-19,Dividend,Dividend Received,INDEX FUND,IDX,0.0,1.0,4.0,0.0,4.0,0.0,CASH,`,
    trades: ['2024-07-19 buy 10 IDX @ 100 + 2 USD'],
  },
  {
    name: 'Trading 212',
    text: `Action,Time,ISIN,Ticker,Name,No. of shares,Price / share,Currency (Price / share),Exchange rate,Total,Currency (Total),Stamp duty reserve tax,Currency (Stamp duty reserve tax),Currency conversion fee,Currency (Currency conversion fee)
Market buy,2023-12-18 14:30:03.613,GB0000000001,ACME,Acme,10,800.00,GBX,80.0,101.00,EUR,0.75,EUR,0.25,EUR
Dividend (Ordinary),2024-01-18 14:30:03,GB0000000001,ACME,Acme,10,8.00,GBX,Not available,1.00,EUR,,,,`,
    trades: ['2023-12-18 buy 10 ACME @ 8 + 0.8 GBP'],
  },
  {
    name: 'DEGIRO transactions',
    text: `Date,Time,Product,ISIN,Exchange,Execution Venue,Number,Price,,Local Value,,Value,,Exchange Rate,,Transaction Costs,,Total,,Order ID
16-12-2022,16:55,ACME,US0000000001,NSY,XNYS,-1,"60,00",USD,"60,00",USD,"50,00",EUR,"1,2",,"-1,00",EUR,"49,00",EUR,b
15-12-2022,16:55,ACME,US0000000001,NSY,XNYS,2,"55,00",USD,"-110,00",USD,"-100,00",EUR,"1,1",,"-2,00",EUR,"-102,00",EUR,a`,
    trades: [
      '2022-12-15 buy 2 US0000000001 @ 55 + 2.2 USD',
      '2022-12-16 sell 1 US0000000001 @ 60 + 1.2 USD',
    ],
  },
  {
    name: 'Interactive Brokers flex query',
    text: `"Buy/Sell","TradeDate","ISIN","Quantity","TradePrice","TradeMoney","CurrencyPrimary","IBCommission","IBCommissionCurrency"
"BUY","20230403;095853","CH0000000001","4","250.5","1002","CHF","-3","CHF"
"SELL","20230403","","-1000","1.1","-1100","USD","-2","CHF"`,
    trades: ['2023-04-03 buy 4 CH0000000001 @ 250.5 + 3 CHF'],
  },
  {
    name: 'Interactive Brokers activity statement',
    text: `Statement,Header,Field Name,Field Value
Statement,Data,Period,"January 1, 2024 - December 31, 2024"
Open Positions,Header,DataDiscriminator,Asset Category,Currency,Symbol,Quantity,Mult,Cost Price,Cost Basis,Close Price,Value
Open Positions,Data,Summary,Stocks,USD,ACME,500,1,2,1000,3,1500
Trades,Header,DataDiscriminator,Asset Category,Currency,Symbol,Date/Time,Quantity,T. Price,C. Price,Proceeds,Comm/Fee,Basis,Realized P/L,MTM P/L,Code
Trades,Data,Order,Stocks,USD,ACME,"2024-01-24, 09:29:52","1,500",2.5,2.1,-3750,-1,3751,0,0,O
Trades,Data,Order,Stocks,USD,ACME,"2024-02-24, 09:29:52","-1,000",3,3.1,3000,-1,-2500,499,0,C
Trades,Data,ClosedLot,Stocks,USD,ACME,2024-01-24,"1,000",2.5,,,,2500,499,,ST
Trades,SubTotal,,Stocks,USD,ACME,,500,,,-750,-2,1251,499,0,
Trades,Header,DataDiscriminator,Asset Category,Currency,Symbol,Date/Time,Quantity,T. Price,,Proceeds,Comm in USD,,,MTM in USD,Code
Trades,Data,Order,Forex,USD,EUR.USD,"2024-01-23, 09:00:00",100,1.1,,-110,-2,,,0,`,
    trades: ['2024-01-24 buy 1500 ACME @ 2.5 + 1 USD', '2024-02-24 sell 1000 ACME @ 3 + 1 USD'],
  },
  {
    name: 'Revolut stocks',
    text: `Date,Ticker,Type,Quantity,Price per share,Total Amount,Currency,FX Rate
2023-09-22T13:30:10.514Z,ACME,BUY - MARKET,"0,5",€50,€25,EUR,1
2023-09-23T13:30:10.514Z,ACME,STOCK SPLIT,0.5,,$0,USD,1.1`,
    trades: ['2023-09-22 buy 0.5 ACME @ 50 + 0 EUR'],
  },
  {
    name: 'Revolut crypto',
    text: `Symbol,Type,Quantity,Price,Value,Fees,Date
BTC,Buy,0.001,"90,000.00 SEK",90.00 SEK,1.00 SEK,"Aug 7, 2020, 10:10:57 PM"
BTC,Buy,0.001,"€30,000.00",€30.00,€0.50,"Feb 3, 2022, 1:00:00 AM"`,
    trades: [
      '2020-08-07 buy 0.001 BTC @ 90000 + 1 SEK',
      '2022-02-03 buy 0.001 BTC @ 30000 + 0.5 EUR',
    ],
  },
  {
    name: 'Swan',
    text: `Deposits and purchases
Generated for an account
Event,Date,Timezone,Status,Transaction ID,Total USD,Transaction USD,Fee USD,Unit Count,Asset Type,BTC Price,Address Label,USD Cost Basis,Acquisition Date
deposit,2024-11-15 17:39:46+00,UTC,settled,a,101,101,,,USD,,,,
purchase,2024-11-16 17:39:46+00,UTC,settled,b,101,100,1,0.00125,BTC,80000,,,`,
    trades: ['2024-11-16 buy 0.00125 BTC @ 80000 + 1 USD'],
  },
  {
    name: 'older Swan',
    text: `Event,Date,Timezone,Status,USD,Unit Count,Asset Type,BTC Price
purchase,2021-11-16 17:39:46+00,UTC,settled,50,0.001,BTC,50000`,
    trades: ['2021-11-16 buy 0.001 BTC @ 50000 + 0 USD'],
  },
  {
    name: 'Swan trades',
    choices: { totalIncludesFee: false },
    text: `Date,Received Quantity,Received Currency,Sent Quantity,Sent Currency,Fee Amount,Fee Currency,Tag
03/21/2025 12:00:00,0.00125,BTC,100,USD,1,USD,`,
    trades: ['2025-03-21 buy 0.00125 BTC @ 80000 + 1 USD'],
  },
  {
    name: 'River',
    choices: { totalIncludesFee: true },
    text: `Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Fee Amount,Fee Currency,Tag
2025-01-01 11:48:31,101.00,USD,0.001,BTC,1.00,USD,Buy
2025-01-02 11:48:31,,,0.00001,BTC,,,Interest
2025-01-03 11:48:31,0.0005,BTC,54.50,USD,0.50,USD,Sell
2025-01-04 11:48:31,0.0001,BTC,,,,,`,
    trades: [
      '2025-01-01 buy 0.001 BTC @ 100000 + 1 USD',
      '2025-01-03 sell 0.0005 BTC @ 110000 + 0.5 USD',
    ],
  },
  {
    name: 'Strike',
    text: `Reference,Date & Time (UTC),Transaction Type,Amount USD,Fee USD,Amount BTC,Fee BTC,BTC Price,Cost Basis (USD),Destination,Description,Transaction Hash,Note
a,Jan 01 2024 13:03:00,Purchase,-101.00,1.00,0.0025,,40000.00,101.00,,,,
b,Jan 02 2024 13:03:00,Sale,49.50,0.50,-0.001,,50000.00,,,,,
c,Jan 03 2024 13:03:00,Send,,,-0.001,0.00001,,,address,,,`,
    trades: [
      '2024-01-01 buy 0.0025 BTC @ 40000 + 1 USD',
      '2024-01-02 sell 0.001 BTC @ 50000 + 0.5 USD',
    ],
  },
  {
    name: 'Ghostfolio',
    text: `Date,Code,DataSource,Currency,Price,Quantity,Action,Fee,Note
16-09-2021,ACME,YAHOO,USD,298.58,5,buy,19,
17/11/2021,ACME,YAHOO,USD,0.62,5,dividend,0,
01.02.2022,BTC-USD,YAHOO,USD,38000,0.1,buy,0,`,
    trades: ['2021-09-16 buy 5 ACME @ 298.58 + 19 USD', '2022-02-01 buy 0.1 BTC @ 38000 + 0 USD'],
  },
  {
    name: 'Portfolio Performance in German',
    choices: { totalIncludesFee: true },
    text: `Datum;Typ;Wert;Buchungswährung;Bruttobetrag;Währung Bruttobetrag;Wechselkurs;Gebühren;Steuern;Stück;ISIN;WKN;Ticker-Symbol;Wertpapiername;Notiz
2024-01-15T00:00;Kauf;-1.005,00;EUR;;;;4,00;1,00;10;DE0000000001;000001;ACM.DE;Acme AG;`,
    trades: ['2024-01-15 buy 10 ACM.DE @ 100 + 5 EUR'],
  },
  {
    name: 'Portfolio Performance in English',
    choices: { totalIncludesFee: true },
    text: `Date,Type,Value,Transaction Currency,Gross Amount,Currency Gross Amount,Exchange Rate,Fees,Taxes,Shares,ISIN,WKN,Ticker Symbol,Security Name,Note
2024-01-15T00:00,Buy,"1,005.00",EUR,"1,100.00",USD,0.9091,5.00,,10,US0000000001,,ACME,Acme,`,
    trades: ['2024-01-15 buy 10 ACME @ 100 + 5 EUR'],
  },
  {
    name: 'Wealthfolio',
    text: `date,type,symbol,instrumentType,quantity,unit_price,currency,fee,amount,comment,fxRate,subtype
2024-01-15,BUY,ACME,EQUITY,10,38.5,CAD,4.95,,,,
2024-02-15,DIVIDEND,ACME,EQUITY,10,0.5,CAD,0,5,,,
2024-03-15,SPLIT,ACME,EQUITY,,,CAD,,2,,,`,
    trades: ['2024-01-15 buy 10 ACME @ 38.5 + 4.95 CAD'],
  },
  {
    name: 'Yahoo Finance',
    choices: { currency: 'USD' },
    text: `Symbol,Current Price,Date,Time,Change,Open,High,Low,Volume,Trade Date,Purchase Price,Quantity,Commission,High Limit,Low Limit,Comment
ACME,250.5,2025/06/13,16:00 EDT,1.5,249,251,248,1000000,20240220,180.25,3.0,1.0,,,
WATCH,10.5,2025/06/13,16:00 EDT,0.5,10,11,10,5000,,,,,,,
$$CASH_TX,,,,,,,,,20240219,1.0,1000.0,,,,`,
    trades: ['2024-02-20 buy 3 ACME @ 180.25 + 1 USD'],
  },
  {
    name: 'Delta',
    text: `Date,Way,Base amount,Base currency (name),Base type,Quote amount,Quote currency,Exchange,Sent/Received from,Sent to,Fee amount,Fee currency (name),Broker,Notes
2023-07-02 16:06:47-04:00,BUY,4,SOL (Solana),CRYPTO,80,USD,,,,0.04,SOL (Solana),,
2023-07-03 16:06:47-04:00,BUY,1,ETH,CRYPTO,0.06,BTC,,,,,,,`,
    trades: ['2023-07-02 buy 3.96 SOL @ 20 + 0.8 USD'],
  },
  {
    name: 'Trade Republic',
    choices: { currency: 'EUR' },
    text: `Datum;Transactietype;Waarde (netto);Opmerking;ISIN;Aantal;Kosten;Belasting
2024-07-01;Storting;100,00;Overboeking;;;;
2024-07-02;Aankoop;-51,00;Wereldfonds;IE0000000001;0,5;-1,00;
2024-08-02;Verkoop;29,00;Wereldfonds;IE0000000001;0,25;-1,00;`,
    trades: [
      '2024-07-02 buy 0.5 IE0000000001 @ 100 + 1 EUR',
      '2024-08-02 sell 0.25 IE0000000001 @ 120 + 1 EUR',
    ],
  },
];

test.each(LAYOUTS)('reads the buys and sells of $name', ({ text, choices, trades }) => {
  expect(describeTrades(planLines([text], choices))).toEqual(trades);
});

test.each([
  [
    'Kraken ledgers',
    'txid,refid,time,type,subtype,aclass,asset,amount,fee,balance\nL1,T1,2021-01-01 10:00:00,trade,,currency,ZEUR,-100.0,0.2,0.0',
  ],
  [
    'Binance statement',
    'User_ID,UTC_Time,Account,Operation,Coin,Change,Remark\n1,2020-10-30 14:21:20,Spot,Buy,BTC,0.001,',
  ],
  [
    'DEGIRO account',
    'Date,Time,Value date,Product,ISIN,Description,FX,Change,,Balance,,Order Id\n15-12-2022,16:55,15-12-2022,ACME,US0000000001,Buy 1 ACME@30 USD,,USD,-30.00,USD,0.00,a',
  ],
])('refuses %s, which spreads a trade over several rows', (_name, text) => {
  expect(readCsvTable(text).failure).toEqual({ code: 'csvMultiRowTrades' });
});
