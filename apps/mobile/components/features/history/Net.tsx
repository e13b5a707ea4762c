import type { Money } from "@blackjack/rules";
import { Txt, type Variant } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { toneOfChange } from "../common/tones";

/** A gain or a loss, with its sign and its tone. */
export function Net({
  amount,
  variant = "strong",
  testID,
}: {
  amount: Money;
  variant?: Variant;
  testID?: string;
}) {
  const formats = useFormats();
  return (
    <Txt testID={testID} variant={variant} ink={toneOfChange(amount)} figure>
      {formats.change(amount)}
    </Txt>
  );
}
