import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FailureMessage, type ErrorText } from "@/components/ui/FailureMessage";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useTask } from "@/hooks/useTask";
import type { FileDestination } from "@/types/files";
import type { IconName } from "@/types/icons";
import type { TaskOptions } from "@/types/task";

interface Delivery<Result> {
  result: Result;
  destination: FileDestination;
  /** Returns to the choice of destination. */
  onRestart: () => void;
}

interface FileDeliveryScreenProps<Result> {
  header: ReactNode;
  progressIcon: IconName;
  progressTitle: string;
  deliverFile: (destination: FileDestination, options: TaskOptions) => Promise<Result>;
  getErrorText: (error: unknown, destination: FileDestination) => ErrorText;
  /** Returns the whole screen that follows a delivery. */
  renderDelivery: (delivery: Delivery<Result>) => ReactNode;
  /** A description of the file. */
  children: ReactNode;
}

/** Offers to save or share a file, and then shows the progress and the outcome. */
export function FileDeliveryScreen<Result>({
  header,
  progressIcon,
  progressTitle,
  deliverFile,
  getErrorText,
  renderDelivery,
  children,
}: FileDeliveryScreenProps<Result>) {
  const { progress, runTask, cancelTask } = useTask();
  const [outcome, setOutcome] = useState<
    PromiseSettledResult<Result> & { destination: FileDestination }
  >();
  const clearOutcome = () => setOutcome(undefined);

  function startDelivery(destination: FileDestination) {
    clearOutcome();
    runTask(async (options) => {
      const value = await deliverFile(destination, options);
      setOutcome({ status: "fulfilled", value, destination });
    }).catch((reason: unknown) => setOutcome({ status: "rejected", reason, destination }));
  }

  if (progress !== undefined) {
    return (
      <Screen header={header}>
        <TaskProgress
          icon={progressIcon}
          title={progressTitle}
          fraction={progress}
          onCancel={cancelTask}
        />
      </Screen>
    );
  }
  if (outcome?.status === "fulfilled") {
    const { value: result, destination } = outcome;
    return renderDelivery({ result, destination, onRestart: clearOutcome });
  }
  if (outcome) {
    return (
      <Screen
        header={header}
        footer={<Button label="Choose another way" variant="outline" onPress={clearOutcome} />}
      >
        <FailureMessage
          {...getErrorText(outcome.reason, outcome.destination)}
          actionLabel="Try again"
          onAction={() => startDelivery(outcome.destination)}
        />
      </Screen>
    );
  }
  const destinationButtons = (
    <View className="gap-2">
      <Button label="Save to a folder" icon="folder" onPress={() => startDelivery("directory")} />
      <Button
        label="Share the file"
        icon="ios-share"
        variant="outline"
        onPress={() => startDelivery("shareSheet")}
      />
    </View>
  );
  return (
    <Screen header={header} footer={destinationButtons}>
      {children}
    </Screen>
  );
}
