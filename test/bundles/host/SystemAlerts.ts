export interface SystemAlert {
  title: string;
  buttons: { name: string; press(): void }[];
}

const androidButtonKeys = { buttonPositive: -1, buttonNegative: -2, buttonNeutral: -3 };

/** The modules behind `Alert.alert`. */
export class SystemAlerts {
  current: SystemAlert | undefined;

  createModules(): Record<string, object> {
    return {
      AlertManager: {
        alertWithArgs: (args: { title: string; buttons: object[] }, callback: Function) =>
          this.show(
            args.title,
            args.buttons.flatMap(button => Object.entries(button)),
            id => callback(Number(id)),
          ),
      },
      DialogManagerAndroid: {
        getConstants: () => ({ ...androidButtonKeys, buttonClicked: 'buttonClicked' }),
        showAlert: (config: { title: string }, _onError: Function, onAction: Function) =>
          this.show(
            config.title,
            Object.entries(config).filter(([key]) => key in androidButtonKeys),
            id => onAction('buttonClicked', Reflect.get(androidButtonKeys, id)),
          ),
      },
    };
  }

  private show(
    title: string,
    buttons: [id: string, name: string][],
    onPress: (id: string) => void,
  ): void {
    this.current = {
      title,
      buttons: buttons.map(([id, name]) => ({
        name,
        press: () => {
          this.current = undefined;
          onPress(id);
        },
      })),
    };
  }
}
