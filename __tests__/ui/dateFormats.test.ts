import { formatDate } from "../../src/ui/dateFormats";
import { NOON } from "../support/builders";

it("a time follows the watch into another time zone", () => {
  const { DateTimeFormat } = Intl;
  const noon = new Date(NOON);
  function hourIn(timeZone, offsetMinutes) {
    jest.spyOn(noon, "getTimezoneOffset").mockReturnValue(offsetMinutes);
    jest
      .spyOn(Intl, "DateTimeFormat")
      .mockImplementation(
        (language, style) =>
          new DateTimeFormat(language, { ...style, timeZone }),
      );
    return parseInt(formatDate(noon, "twelveHour", "en"), 10);
  }

  expect([hourIn("UTC", 0), hourIn("Asia/Shanghai", -480)]).toEqual([12, 8]);
});
